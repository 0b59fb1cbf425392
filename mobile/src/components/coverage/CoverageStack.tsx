import { Stack } from 'expo-router';

const SECTION_ROUTES = ['warranty', 'contracts/index', 'claims/index'];

/** The three sections swap in place, as a segmented control should. Details slide in over them. */
export function CoverageStack() {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: SECTION_ROUTES.includes(route.name) ? 'none' : 'default',
      })}
    />
  );
}
