const HINGE_THICKNESS = 20;

function buildHinge(orientation) {
  const hinge = { x: 0, y: 0, width: innerWidth, height: innerHeight, isSeparating: true };
  if (orientation === 'vertical') {
    return { ...hinge, orientation, x: (innerWidth - HINGE_THICKNESS) / 2, width: HINGE_THICKNESS };
  }
  if (orientation === 'horizontal') {
    return {
      ...hinge,
      orientation,
      y: (innerHeight - HINGE_THICKNESS) / 2,
      height: HINGE_THICKNESS,
    };
  }
  return null;
}

/**
 * Creates a hinge in the middle of the window. `?fold=vertical` or `?fold=horizontal` turns it on,
 * and the global `setHingeOrientation(orientation)` changes it, or removes it with null.
 */
export function createBrowserFold() {
  let orientation = new URLSearchParams(location.search).get('fold');

  globalThis.setHingeOrientation = (nextOrientation) => {
    orientation = nextOrientation;
    window.dispatchEvent(new Event('resize'));
  };

  return {
    subscribe(listener) {
      const reportHinge = () => listener(buildHinge(orientation));
      reportHinge();
      window.addEventListener('resize', reportHinge);
      return () => window.removeEventListener('resize', reportHinge);
    },
  };
}
