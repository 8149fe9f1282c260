import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import type { AppServices } from '../../src/services/appServices';
import { ProjectRepository } from '../../src/services/projects/projectRepository';
import type { WorldProject } from '../../src/world/project/worldProject';
import type { FakeApiServer } from '../fakes/fakeApiServer';
import { createFakeServices } from '../fakes/fakeServices';

configure({ asyncUtilTimeout: 20_000 });

interface RenderOptions {
  projects?: WorldProject[];
  /** The initial content of the key-value storage. */
  storedValues?: Map<string, string>;
  /** Starts with a stored device ID and token. */
  isSignedIn?: boolean;
  server?: FakeApiServer;
  /** The heading to wait for, when a link starts the app. */
  firstHeading?: string;
  /** Returns the services to replace. */
  overrideServices?: (services: AppServices) => Partial<AppServices>;
}

export async function renderApp({
  projects = [],
  storedValues,
  isSignedIn,
  server,
  firstHeading = 'My Worlds',
  overrideServices,
}: RenderOptions = {}) {
  const identity = isSignedIn ? { deviceId: 'device-0', sessionToken: 'token-0' } : {};
  const secureValues = new Map<string, string>(Object.entries(identity));
  const { services, device } = createFakeServices(undefined, storedValues, secureValues, server);
  const repository = new ProjectRepository(services.fileStorage);
  for (const project of projects) {
    await repository.saveProject(project);
  }
  let renderCount = 0;
  render(
    <Profiler id="app" onRender={() => renderCount++}>
      <App services={{ ...services, ...overrideServices?.(services) }} />
    </Profiler>,
  );
  await screen.findByRole('heading', { name: firstHeading });
  await waitForPendingWork();
  return { device, repository, getRenderCount: () => renderCount };
}

/** Lets storage calls and the renders that follow them finish. */
export async function waitForPendingWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 30)));
}

export async function pressControl(
  role: 'button' | 'radio' | 'tab' | 'menuitem' | 'switch' | 'checkbox',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForPendingWork();
}

export async function selectEditorAction(name: string) {
  await pressControl('button', 'More');
  await pressControl('button', name);
}

/** Jest computes no layout, so this reports a size to every view that asks for one. */
export async function reportLayouts() {
  for (const view of screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && 'onLayout' in node.props,
  )) {
    const height = view.props.testID === 'editor-workspace' ? 800 : 200;
    const onLayout = view.props.onLayout as ((event: object) => unknown) | undefined;
    const event = {
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 0, width: 400, height } },
    };
    await act(() => Promise.resolve(onLayout?.(event)));
  }
  await waitForPendingWork();
}
