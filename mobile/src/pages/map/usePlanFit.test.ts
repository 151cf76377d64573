import { renderHook } from '@testing-library/react-native';

import { createFlightPlan } from '../../../../test/support/planFixtures';
import { usePlanFit } from './usePlanFit';

const plan = createFlightPlan();
const editedPlan = createFlightPlan({ distanceNm: 500 });

/** Opens `plan`, then clears the call that opening makes. */
function renderOpenedPlan({ isFollowing }) {
  const fitPositions = jest.fn();
  const { rerender } = renderHook(
    (mapPlan) => usePlanFit(mapPlan, { fitPositions }, [], { isFollowing, stopFollowing() {} }),
    { initialProps: { plan, openCount: 1 } },
  );
  fitPositions.mockClear();
  return { rerender, fitPositions };
}

describe('usePlanFit', () => {
  it('fits an edited route', () => {
    const { rerender, fitPositions } = renderOpenedPlan({ isFollowing: false });
    rerender({ plan: editedPlan, openCount: 1 });
    expect(fitPositions).toHaveBeenCalledTimes(1);
  });

  it('keeps following the aircraft when the route is edited', () => {
    const { rerender, fitPositions } = renderOpenedPlan({ isFollowing: true });
    rerender({ plan: editedPlan, openCount: 1 });
    expect(fitPositions).not.toHaveBeenCalled();
  });

  it('fits a plan that is opened again while following', () => {
    const { rerender, fitPositions } = renderOpenedPlan({ isFollowing: true });
    rerender({ plan, openCount: 2 });
    expect(fitPositions).toHaveBeenCalledTimes(1);
  });
});
