import * as fc from 'fast-check';

import { TabStackRouter } from '@/lib/tab-stack-router';

const lists = ['warranty', 'contracts/index', 'claims/index'];
const routeNames = [...lists, 'contracts/[id]', 'claims/[id]', 'covered'];
const config = { routeNames, routeParamList: {}, routeGetIdList: {} };
const router = TabStackRouter({ lists });

const launchAt = (name) => router.getRehydratedState({ routes: [{ name }] }, config);
const namesIn = ({ routes }) => routes.map(({ name }) => name);

test('after any moves, the screen asked for is on top and the only list is at the bottom', () => {
  const name = fc.constantFrom(...routeNames);
  const type = fc.constantFrom('NAVIGATE', 'PUSH', 'POP_TO', 'REPLACE', 'GO_BACK');
  const property = fc.property(name, fc.array(fc.record({ type, payload: fc.record({ name }) })), (first, actions) => {
    let state = launchAt(first);
    for (const action of actions) {
      state = router.getStateForAction(state, action, config) ?? state;
      const names = namesIn(state);
      expect(names.filter((each) => lists.includes(each))).toEqual([names[0]]);
      if (action.type !== 'GO_BACK') expect(names[state.index]).toBe(action.payload.name);
    }
  });
  fc.assert(property, { seed: 13 });
});

test('a double tap opens a detail once', () => {
  const push = (state) =>
    router.getStateForAction(state, { type: 'PUSH', payload: { name: 'claims/[id]', params: { id: '1' } } }, config);
  expect(namesIn(push(push(launchAt('contracts/[id]'))))).toEqual(['contracts/index', 'contracts/[id]', 'claims/[id]']);
});
