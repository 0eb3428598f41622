// Runs the stand-in server for a Jest test, whose globals are a phone's and not Node's.
import { joinFamily, readFamily } from '@keepsake/protocol';
import { RawDevice } from '@keepsake/server/testing/raw-device';
import { startStandIn } from '@keepsake/server/testing/stand-in';

const standIn = await startStandIn(JSON.parse(process.argv[2]));
const others = new Map();
let release = () => {};

const extras = {
  'faults.add'(fault) {
    const until = fault.kind === 'hold' ? new Promise((resolve) => (release = resolve)) : undefined;
    standIn.faults.add({ ...fault, until });
  },
  'faults.clear'() {
    standIn.faults.clear();
    release();
  },
  'clock.advance': (ms) => standIn.clock.advance(ms),
  requests: () => standIn.requests.splice(0),
  async newAccount() {
    const device = await RawDevice.signUp(standIn.url);
    others.set(device.email, device);
    return device.email;
  },
  async joinFamily(email) {
    const device = others.get(email);
    const { invitations } = await device.call(readFamily, {});
    await device.call(joinFamily, { id: invitations[0].id });
  },
};

process.on('message', async ({ id, name, values }) => {
  try {
    const result = await (extras[name] ?? standIn[name])(...values);
    process.send({ id, result });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => standIn.close().finally(() => process.exit()));
process.send({ url: standIn.url, dataDir: standIn.dataDir });
