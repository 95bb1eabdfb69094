import { listGearEntries } from '../../../src/features/gear/gearEntries';
import {
  buildGearItem,
  buildGearService,
  buildInspection,
  GEAR_ID,
} from '../../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { startDevice } from '../../helpers/testDevice';
import { setUpTestServer } from '../../helpers/testServer';

const CURRENT_DATE = '2027-01-12';

const server = setUpTestServer();

function buildInspectionMutation(fields) {
  const payload = buildInspection({ inspectorId: null, date: CURRENT_DATE, ...fields });
  return { type: 'addGearInspection', payload };
}

function getStatus(device) {
  return listGearEntries(device.getTeamState().records, CURRENT_DATE)[0].status;
}

/** Returns an owner's and a member's device, both offline after downloading one rope. */
async function startOfflineDevices(...initialMutations) {
  const owner = await signUpOwner(server);
  const payload = buildGearItem({ firstUseDate: '2027-01-01' });
  await owner.pushMutations({ type: 'saveGearItem', payload }, ...initialMutations);
  const devices = [
    await startDevice(server, owner),
    await startDevice(server, await signUpMember(server, owner)),
  ];
  devices.forEach((device) => device.setConnected(false));
  return devices;
}

async function syncInOrder(firstDevice, secondDevice) {
  for (const device of [firstDevice, secondDevice, firstDevice]) {
    device.setConnected(true);
    await device.syncNow();
  }
}

const knownFailure = buildInspectionMutation({ result: 'fail', date: '2027-01-02' });

describe.each(['before', 'after'])('a stale change that syncs %s a failure', (order) => {
  it.each([
    [
      'an edit',
      { type: 'saveGearItem', payload: buildGearItem({ firstUseDate: CURRENT_DATE }) },
      [],
    ],
    [
      'a service',
      { type: 'addGearService', payload: buildGearService({ date: CURRENT_DATE }) },
      [],
    ],
    ['a later pass', buildInspectionMutation({ result: 'pass' }), []],
    ['a later monitor', buildInspectionMutation({ result: 'monitor' }), []],
    ['a pre-use pass', buildInspectionMutation({ kind: 'pre_use' }), []],
    [
      'the release of an earlier failure',
      buildInspectionMutation({ resolvedFailureIds: [knownFailure.payload.id] }),
      [knownFailure],
    ],
  ])('leaves both devices quarantined: %s', async (_name, staleMutation, initialMutations) => {
    const devices = await startOfflineDevices(...initialMutations);
    const [ownerDevice, memberDevice] = devices;
    await memberDevice.enqueueMutations(
      buildInspectionMutation({ result: 'fail', date: '2027-01-11' }),
    );
    await ownerDevice.enqueueMutations(staleMutation);
    expect(getStatus(ownerDevice)).toBe('ok');

    await syncInOrder(...(order === 'before' ? devices : [memberDevice, ownerDevice]));

    expect(devices.map(getStatus)).toEqual(['quarantined', 'quarantined']);
  });
});

it('restores failed gear that a stale device deleted', async () => {
  const [ownerDevice, memberDevice] = await startOfflineDevices();
  await memberDevice.enqueueMutations(knownFailure);
  await ownerDevice.enqueueMutations({ type: 'deleteGearItem', payload: { id: GEAR_ID } });

  await syncInOrder(memberDevice, ownerDevice);

  expect(getStatus(ownerDevice)).toBe('quarantined');
});
