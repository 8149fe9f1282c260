import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { AppContext } from '../../src/hooks/useAppContext';
import type { RootStackRoutes } from '../../src/navigation/routes';
import { InstallScreen } from '../../src/screens/InstallScreen';
import { createAppStores } from '../../src/store/appStores';
import { createFakeServices } from '../fakes/fakeServices';
import { createFloodedProject } from '../fakes/floodedProject';
import { pressControl, waitForPendingWork } from './renderApp';

const Stack = createNativeStackNavigator<RootStackRoutes>();

/** Opens the screen for a project that is not open in the editor. */
async function openInstall({ hasReadError = false } = {}) {
  const { services, device } = createFakeServices();
  const stores = createAppStores(services);
  const { addProject, library } = stores.projectsStore.getState();
  const projectId = await addProject(createFloodedProject());
  if (hasReadError) {
    jest.spyOn(library, 'openProject').mockRejectedValueOnce(new Error('Input/output error'));
  }
  render(
    <AppContext value={{ services, ...stores }}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Install" component={InstallScreen} initialParams={{ projectId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContext>,
  );
  await screen.findByText(hasReadError ? 'Not checked' : '1 problem to fix');
  await waitForPendingWork();
  return device;
}

it('counts the game’s kingdoms with the new ones', async () => {
  await openInstall();
  expect(screen.getByText('128×128 · 2 kingdoms · 1 mod')).toBeOnTheScreen();
});

it('says what the flood removes from a played world', async () => {
  await openInstall();
  expect(screen.getByText('2 buildings are flooded and will be removed.')).toBeOnTheScreen();
});

it('installs a world with a capital on water only after the fix', async () => {
  await openInstall();
  expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();
  await pressControl('button', 'Move capital');
  await screen.findByText('Ready for slot 1');
  await pressControl('button', 'Install');
  expect(await screen.findByText('Gaia-save1.zip is in Downloads')).toBeOnTheScreen();
});

it('keeps the problem when its fix cannot be saved', async () => {
  (await openInstall()).isStorageFull = true;
  await pressControl('button', 'Move capital');
  await screen.findByText('The fix was not saved');
  expect(screen.getByRole('button', { name: 'Install' })).toBeDisabled();
});

it('repeats a check that could not read the world', async () => {
  await openInstall({ hasReadError: true });
  await pressControl('button', 'Retry');
  expect(await screen.findByText('1 problem to fix')).toBeOnTheScreen();
});
