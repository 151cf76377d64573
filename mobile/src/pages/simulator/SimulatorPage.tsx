import type { NetworkAddress } from '@thirty-west/core/simulator';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useSimulator } from '@/entities/simulator';
import {
  AddressForm,
  BridgeList,
  ConnectionCard,
  LiveFigures,
  RefusalHelp,
  selectConnectionStatus,
  SetupGuide,
  useBridgeDiscovery,
  useRememberedAddress,
} from '@/features/connect-simulator';
import type { TabPageProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { Notice, Screen, Section, TabHeader, useScrollContentProps } from '@/shared/ui';

import { useRevealOnKeyboard } from './useRevealOnKeyboard';

export function SimulatorPage({ navigation }: TabPageProps<'Simulator'>): ReactElement {
  const { openPermissionSettings } = useServices().bridgeDiscovery;
  const status = useSimulator(selectConnectionStatus);
  const actions = useSimulator(({ connect, disconnect }) => ({ connect, disconnect }));
  const discovery = useBridgeDiscovery();
  const remembered = useRememberedAddress();
  const scrollView = useRef<ScrollView>(null);
  const addressSectionProps = useRevealOnKeyboard(scrollView);

  function connectToBridge(address: NetworkAddress): void {
    actions.connect(address);
    remembered.rememberAddress(address);
    // The outcome appears in the card at the top.
    scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen testID="simulator-screen">
      <TabHeader title="Connect simulator" />
      <ScrollView ref={scrollView} {...useScrollContentProps()}>
        <ConnectionCard
          status={status}
          onDisconnect={actions.disconnect}
          onOpenMap={() => navigation.navigate('Map')}
        >
          {status.state === 'connected' && <LiveFigures />}
          {status.wasRefused && (
            <RefusalHelp addressText={status.addressText} onOpenSettings={openPermissionSettings} />
          )}
        </ConnectionCard>
        <Section title="On this network">
          <BridgeList
            discovery={discovery}
            activeAddressText={status.state === 'disconnected' ? null : status.addressText}
            onConnect={connectToBridge}
            onOpenSettings={openPermissionSettings}
          />
        </Section>
        <View {...addressSectionProps}>
          <Section title="Bridge address">
            <AddressForm
              rememberedText={remembered.addressText}
              isPrimary={status.state === 'disconnected'}
              onSubmit={connectToBridge}
            />
            {remembered.hasSaveFailed && (
              <Notice
                tone="caution"
                message="Couldn’t remember this address. Check that the device has free space."
              />
            )}
          </Section>
        </View>
        <Section title="Set up the bridge">
          <SetupGuide />
        </Section>
      </ScrollView>
    </Screen>
  );
}
