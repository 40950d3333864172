import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  /** Must not include an input whose value the parent controls, because its updates would lag behind the keys. */
  children: ReactNode;
  /** Shown until the first render of `children` completes. Without it, only the updates are deferred. */
  fallback?: ReactNode;
}

/** Renders `children`, and each later version of them, in an interruptible pass after the next paint. */
export function Deferred({ children, fallback }: DeferredProps): ReactNode {
  return useDeferredValue(children, fallback);
}
