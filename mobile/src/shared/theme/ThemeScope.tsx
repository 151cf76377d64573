import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './useColors';

/** Defines the variables behind the colour classes. The app's root and each modal have one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
