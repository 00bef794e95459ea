import {
  selectChildPlans,
  selectSessionSuggestions,
} from '../../../src/store/selectors/planSelectors';
import { refreshSavedCamps } from '../../../src/store/thunks/campThunks';
import { assignSession, saveCamp } from '../../../src/store/thunks/planThunks';
import { getAdminFirestore } from '../../support/adminClient';
import { SUMMER_WEEKS } from '../../support/planBuilders';
import { writeCamps } from '../../support/seedCamps';
import { buildFargoCamp, startOneDevice } from '../../support/syncScenario';

describe('the plan selectors', () => {
  it('return the same plans after another camp is saved', async () => {
    const { device, avaId } = await startOneDevice();
    const camp = buildFargoCamp();
    device.dispatch(assignSession({ childId: avaId, camp, session: camp.sessions[0] }));
    const previousPlans = device.select(selectChildPlans);

    device.dispatch(saveCamp(buildFargoCamp()));

    expect(device.select(selectChildPlans)).toBe(previousPlans);
  });

  it('suggest no session of a camp that was removed from the catalog', async () => {
    const savedCamps = [buildFargoCamp({ name: 'Listed' }), buildFargoCamp({ active: false })];
    await writeCamps(getAdminFirestore(), savedCamps);
    const { device, avaId } = await startOneDevice({ savedCamps });
    await device.dispatch(refreshSavedCamps());

    const suggestions = device.select(selectSessionSuggestions, avaId, SUMMER_WEEKS[0]);

    expect(suggestions.map(({ camp }) => camp.name)).toEqual(['Listed']);
  });
});
