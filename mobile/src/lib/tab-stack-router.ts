import { type StackNavigationState, StackRouter } from 'expo-router';
import { type ParamListBase, StackActions } from 'expo-router/react-navigation';

type State = StackNavigationState<ParamListBase>;
type Router = ReturnType<typeof StackRouter>;
type Config = Parameters<Router['getInitialState']>[0];

export interface TabStackOptions {
  /** The route names of the tab's lists, the default first. A detail belongs to the list in its folder. */
  lists: [string, ...string[]];
}

const folderOf = (name: string) => name.split('/')[0];

/**
 * A stack that always has exactly one list, at the bottom, however it was reached: a tap, a link or a reload.
 * Going to a list closes the details. `navigate` opens a detail over its own list, and `push` over the current screen.
 */
export function TabStackRouter({ lists }: TabStackOptions): Router {
  const stack = StackRouter({ initialRouteName: lists[0] });
  const listOf = (name: string) => lists.find((list) => folderOf(list) === folderOf(name)) ?? lists[0];

  /** The stack with only this list in it. An open list keeps its key, and so its scroll position. */
  function onlyList(state: State, name: string, config: Config): State {
    const list =
      state.routes.find((route) => route.name === name) ??
      stack.getRehydratedState({ routes: [{ name }] }, config).routes[0];
    return { ...state, index: 0, routes: list ? [list] : [] };
  }

  return {
    ...stack,

    getRehydratedState(state, config) {
      const first = state.routes[0];
      if (state.stale === false || !first || lists.includes(first.name)) return stack.getRehydratedState(state, config);
      return stack.getRehydratedState({ ...state, routes: [{ name: listOf(first.name) }, ...state.routes] }, config);
    },

    getStateForAction(state, action, config) {
      const { type } = action;
      const opensRoute = type === 'NAVIGATE' || type === 'PUSH' || type === 'POP_TO' || type === 'REPLACE';
      if (!opensRoute || !state.routeNames.includes(action.payload.name)) {
        return stack.getStateForAction(state, action, config);
      }

      const { name, params } = action.payload;
      const top = state.routes[state.index];
      const isList = lists.includes(name);
      const isDoubleTap =
        type === 'PUSH' && top?.name === name && JSON.stringify(top.params) === JSON.stringify(params);
      if (isDoubleTap) return state;
      if (!isList && (type === 'PUSH' || (type === 'REPLACE' && state.index > 0))) {
        return stack.getStateForAction(state, action, config);
      }
      const open = isList ? StackActions.popTo(name, params) : StackActions.push(name, params);
      return stack.getStateForAction(onlyList(state, listOf(name), config), open, config);
    },
  };
}
