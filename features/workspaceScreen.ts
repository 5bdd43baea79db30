import { createElement, useEffect, useState, type ComponentType } from 'react';
import { AppError } from '@/domain/errors/AppError';
import type * as Workspace from './workspace';

type ScreenName = Exclude<keyof typeof Workspace, 'initializeStore'>;

let loadedWorkspace: typeof Workspace | undefined;
let storeInitialization: Promise<void> | undefined;

/** Loads the chunk of signed-in screens and their store. A failed download is retried by the next call. */
export async function loadWorkspace() {
  const workspace = await import('./workspace');
  storeInitialization ??= workspace.initializeStore();
  await storeInitialization;
  loadedWorkspace = workspace;
  return workspace;
}

/**
 * The route for a signed-in screen, whose code stays out of the first load. `React.lazy` would suspend
 * once for each screen, and React then holds the fallback for 300 ms.
 */
export const workspaceScreen = (name: ScreenName) =>
  function WorkspaceRoute() {
    const [workspace, setWorkspace] = useState<typeof loadedWorkspace | null>(loadedWorkspace);
    useEffect(() => {
      loadWorkspace().then(setWorkspace, () => setWorkspace(null));
    }, []);
    if (workspace === null) throw new AppError('offline');
    return workspace ? createElement(workspace[name] satisfies ComponentType) : null;
  };
