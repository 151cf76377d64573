import { formatAddress, type NetworkAddress } from '@thirty-west/core/simulator';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { DiscoveryState } from '@/shared/bridge';
import { useColors } from '@/shared/theme';
import { Badge, ListRow, Notice, RowGroup, Text } from '@/shared/ui';

import { PERMISSION_HELP } from '../model/permissionHelp';

interface BridgeListProps {
  discovery: DiscoveryState;
  /** Null while disconnected. */
  activeAddressText: string | null;
  onConnect: (address: NetworkAddress) => void;
  onOpenSettings: () => void;
}

export function BridgeList({
  discovery,
  activeAddressText,
  onConnect,
  onOpenSettings,
}: BridgeListProps): ReactElement {
  const colors = useColors();

  if (discovery.kind === 'permissionDenied') {
    return (
      <Notice
        tone="caution"
        title="Local network access is off"
        message={`The app can’t find or reach the bridge without it. ${PERMISSION_HELP}`}
        action={{ label: 'Open phone settings', onPress: onOpenSettings }}
        testID="simulator-permission-help"
      />
    );
  }
  if (discovery.kind === 'unavailable') {
    return <Notice message="Couldn’t search this network. Type the bridge’s address instead." />;
  }

  const connectLabel = (
    <Text size="detail" weight="bold" color="accent">
      Connect
    </Text>
  );
  return (
    <RowGroup>
      {discovery.bridges.map(({ name, address }) => {
        const addressText = formatAddress(address);
        const isActive = addressText === activeAddressText;
        return (
          <ListRow
            key={name}
            icon="desktop-outline"
            title={name}
            hint={addressText}
            trailing={isActive ? <Badge label="In use" /> : connectLabel}
            onPress={isActive ? undefined : () => onConnect(address)}
            testID="simulator-bridge-row"
          />
        );
      })}
      {discovery.bridges.length === 0 && (
        <ListRow
          leading={<ActivityIndicator color={colors.quiet} aria-hidden />}
          title="Looking for a bridge"
          hint="It appears here once it runs on your computer."
        />
      )}
    </RowGroup>
  );
}
