import { Component, type ReactNode } from 'react';

interface RendererBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Reports a renderer that cannot start, as on a phone without OpenGL ES 3. */
export class RendererBoundary extends Component<RendererBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
