import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from './Button';

const FEEDBACK_DURATION_MS = 2000;

const APPEARANCES = {
  idle: { label: 'Copy', icon: 'copy-outline' },
  copied: { label: 'Copied', icon: 'checkmark' },
  failed: { label: 'Couldn’t copy', icon: 'alert-circle-outline' },
} as const;

interface CopyButtonProps {
  text: string;
  accessibilityLabel: string;
}

export function CopyButton({ text, accessibilityLabel }: CopyButtonProps): ReactElement {
  const [status, setStatus] = useState<keyof typeof APPEARANCES>('idle');

  useEffect(() => {
    if (status === 'idle') return;
    const timer = setTimeout(() => setStatus('idle'), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    setStatus(isCopied ? 'copied' : 'failed');
  }

  return (
    <Button
      variant="text"
      accessibilityLabel={status === 'idle' ? accessibilityLabel : undefined}
      onPress={copyText}
      {...APPEARANCES[status]}
    />
  );
}
