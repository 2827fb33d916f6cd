import { DAY_MS } from '@identity-check/common';

import { entitlementSlot } from '../../src/provider/subscription/entitlement';
import {
  createLocalSubscriptions,
  sandboxPurchaseSlot,
  type SandboxAnswer,
} from '../../src/provider/subscription/local-subscriptions';
import { accountWith } from './fixtures';

const newAccount = () => accountWith(() => undefined);

async function setUp() {
  const world = {
    answer: 'confirmed' as SandboxAnswer,
    isOnline: true,
    now: Date.parse('2027-01-07T12:00Z'),
  };
  const purchase = (await newAccount()).cell(sandboxPurchaseSlot);
  const newService = async () =>
    createLocalSubscriptions({
      entitlement: (await newAccount()).cell(entitlementSlot),
      purchase,
      ask: async () => world.answer,
      isOnline: () => world.isOnline,
      now: () => world.now,
    });
  return { world, newService, service: await newService() };
}

test('a purchase is active for its period, and then lapses', async () => {
  const { world, service } = await setUp();
  expect(await service.purchase('plus.month')).toMatchObject({
    productId: 'plus.month',
    active: true,
  });
  world.now += 30 * DAY_MS;
  expect(await service.getEntitlement()).toMatchObject({ active: true });
  world.now += 2 * DAY_MS;
  expect(await service.getEntitlement()).toMatchObject({ active: false });
  await expect(service.restore()).rejects.toMatchObject({ code: 'nothing_to_restore' });
});

test.each([
  ['cancelled', { answer: 'cancelled' }],
  ['declined', { answer: 'declined' }],
  ['offline', { isOnline: false }],
])('a purchase that is %s leaves the tier free', async (code, change) => {
  const { world, service } = await setUp();
  Object.assign(world, change);
  await expect(service.purchase('plus.year')).rejects.toMatchObject({ code });
  expect(await service.getEntitlement()).toBeNull();
});

test("a new account on the device restores the store's purchase", async () => {
  const { service, newService } = await setUp();
  const bought = await service.purchase('plus.year');
  const other = await newService();
  expect(await other.getEntitlement()).toBeNull();
  await other.restore();
  expect(await other.getEntitlement()).toEqual(bought);
});

test('managing ends the plan only when confirmed', async () => {
  const { world, service } = await setUp();
  await service.purchase('plus.year');
  world.answer = 'cancelled';
  await service.manage();
  expect(await service.getEntitlement()).toMatchObject({ active: true });
  world.answer = 'confirmed';
  await service.manage();
  expect(await service.getEntitlement()).toMatchObject({ active: false });
});
