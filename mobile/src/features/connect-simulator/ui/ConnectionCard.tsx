import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Text, TONES } from '@/shared/ui';

import type { ConnectionStatus } from '../model/connectionStatus';
import { ConnectionDiagram, STATE_TONES } from './ConnectionDiagram';

interface ConnectionCardProps {
  status: ConnectionStatus;
  onDisconnect: () => void;
  onOpenMap: () => void;
}

export function ConnectionCard({
  status,
  onDisconnect,
  onOpenMap,
  children,
}: PropsWithChildren<ConnectionCardProps>): ReactElement {
  const { state, title, message } = status;
  return (
    <Card className="gap-md">
      <ConnectionDiagram status={status} />
      <View accessible aria-live="polite" className="gap-xxs">
        <Text
          size="title"
          weight="bold"
          color={TONES[STATE_TONES[state]].color}
          testID="simulator-connection-state"
        >
          {title}
        </Text>
        <Text size="detail" color="quiet">
          {message}
        </Text>
      </View>
      {children}
      {state === 'connecting' && (
        <Button variant="secondary" label="Cancel" onPress={onDisconnect} />
      )}
      {(state === 'connected' || state === 'lost') && (
        <View className="flex-row gap-sm">
          <Button
            variant="secondary"
            label="Disconnect"
            className="flex-1"
            onPress={onDisconnect}
          />
          <Button label="Open map" className="flex-1" onPress={onOpenMap} />
        </View>
      )}
    </Card>
  );
}
