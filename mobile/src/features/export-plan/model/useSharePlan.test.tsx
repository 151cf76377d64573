import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useMapPlan } from '@/entities/plan';
import { useSimulator } from '@/entities/simulator';
import { ServicesContext } from '@/shared/services';

import { createFlightPlan } from '../../../../../test/support/planFixtures';
import { useSharePlan } from './useSharePlan';

jest.mock('@/entities/plan', () => ({ useMapPlan: jest.fn() }));
jest.mock('@/entities/simulator', () => ({ useSimulator: jest.fn() }));

const [exportedPlan, otherPlan] = [createFlightPlan(), createFlightPlan()];
const services = {
  fileSharing: { shareFile: async () => {} },
  navDatabase: { getCycle: async () => '2013.10' },
};

/** Resolves to the mock of `setPlanId`. */
async function sharePlan({ mapPlan, gsKt }) {
  const setPlanId = jest.fn();
  useMapPlan.mockReturnValue({ plan: mapPlan, setPlanId });
  useSimulator.mockImplementation((select) =>
    select({ state: 'connected', trail: { lastSample: { gsKt } } }),
  );
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useSharePlan(exportedPlan), { wrapper });
  act(() => result.current.mutate('xplane'));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  return setPlanId;
}

describe('an exported plan', () => {
  it('replaces the plan of the previous flight on the map', async () => {
    expect(await sharePlan({ mapPlan: otherPlan, gsKt: 0 })).toHaveBeenCalledWith(exportedPlan.id);
  });

  it('does not replace a plan that is being flown', async () => {
    expect(await sharePlan({ mapPlan: otherPlan, gsKt: 450 })).not.toHaveBeenCalled();
  });

  it('goes on an empty map during a flight', async () => {
    expect(await sharePlan({ mapPlan: null, gsKt: 450 })).toHaveBeenCalledWith(exportedPlan.id);
  });
});
