import { createElement, useEffect, useState, type ComponentType } from 'react';
import { AppError } from '@/domain/errors/AppError';
import type * as Workspace from './workspace';

let loaded: typeof Workspace | undefined;

export const loadWorkspace = async () => (loaded ??= await import('./workspace'));

/**
 * The route for a signed-in screen, whose code stays out of the first load. `React.lazy` would suspend
 * once for each screen, and React then holds the fallback for 300 ms.
 */
export const workspaceScreen = (name: keyof typeof Workspace) =>
  function WorkspaceRoute() {
    const [workspace, setWorkspace] = useState<typeof loaded | null>(loaded);
    useEffect(() => {
      loadWorkspace().then(setWorkspace, () => setWorkspace(null));
    }, []);
    if (workspace === null) throw new AppError('offline');
    return workspace ? createElement(workspace[name] satisfies ComponentType) : null;
  };
