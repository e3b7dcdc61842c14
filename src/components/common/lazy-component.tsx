import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { reloadIfOutdated } from '@/services/app-cache';

import { ContentColumn } from './content-column';
import { ErrorState } from './error-state';
import { SkeletonList } from './skeleton-list';

/**
 * Defers a component's code until its first render; on the web that code is a separate download. Unlike
 * `React.lazy`, a failed download can be retried.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  let LoadedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(LoadedComponent ? 'loaded' : 'loading');

    useEffect(() => {
      if (status !== 'loading') return;
      loadComponent().then(
        (component) => {
          LoadedComponent = component;
          setStatus('loaded');
        },
        () => {
          setStatus('failed');
          // A new release removes the previous one's chunks from the server.
          void reloadIfOutdated();
        }
      );
    }, [status]);

    if (LoadedComponent) return <LoadedComponent {...props} />;
    return (
      <ContentColumn className="py-4">
        {status === 'failed' ? (
          <ErrorState failure="offline" onRetry={() => setStatus('loading')} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </ContentColumn>
    );
  };
}
