// Shows sheets and dialogs above every screen, and returns their answers as promises.
import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

// A closed overlay stays mounted for this long, so that a sheet can slide away.
export const OVERLAY_ANIMATION_DURATION_MS = 220;

const OverlayActionsContext = createContext(null);
const CurrentOverlayContext = createContext(null);

function createOverlayController() {
  const store = createStore(() => ({ overlays: [] }));
  const updateOverlays = (transformOverlays) =>
    store.setState(({ overlays }) => ({ overlays: transformOverlays(overlays) }));
  let nextId = 0;

  /** Returns { result, closeOverlay }. The component's onClose(value) resolves result. */
  function openOverlay(Component, props) {
    const isAlreadyOpen = store
      .getState()
      .overlays.some((overlay) => !overlay.isClosing && overlay.element.type === Component);
    // The second tap of a double tap must not stack a copy.
    if (isAlreadyOpen) return { result: Promise.resolve(undefined), closeOverlay: () => {} };

    const id = nextId++;
    let resolveResult;
    const result = new Promise((resolve) => {
      resolveResult = resolve;
    });

    function closeOverlay(value) {
      resolveResult(value);
      updateOverlays((overlays) =>
        overlays.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
    }

    const unmountOverlay = () =>
      updateOverlays((overlays) => overlays.filter((other) => other.id !== id));

    Keyboard.dismiss();
    updateOverlays((overlays) => [
      ...overlays,
      {
        id,
        element: <Component {...props} onClose={closeOverlay} />,
        closeOverlay,
        unmountOverlay,
        isClosing: false,
      },
    ]);
    return { result, closeOverlay };
  }

  const showOverlay = (Component, props) => openOverlay(Component, props).result;
  return { store, actions: { openOverlay, showOverlay } };
}

function OverlayLayer({ overlay, isTopmost }) {
  const { element, unmountOverlay, isClosing } = overlay;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(unmountOverlay, OVERLAY_ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, unmountOverlay]);

  return (
    <View style={[StyleSheet.absoluteFill, isClosing && styles.closing]} aria-hidden={!isTopmost}>
      <CurrentOverlayContext value={overlay}>{element}</CurrentOverlayContext>
    </View>
  );
}

export function OverlayProvider({ children }) {
  const [{ store, actions }] = useState(createOverlayController);
  const overlays = useStore(store, (state) => state.overlays);
  const topmostOverlay = overlays.filter((overlay) => !overlay.isClosing).pop();

  return (
    <OverlayActionsContext value={actions}>
      <View style={styles.screens} aria-hidden={topmostOverlay !== undefined} collapsable={false}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
      ))}
    </OverlayActionsContext>
  );
}

/** showOverlay(Component, props) resolves to the value passed to onClose, or undefined on cancel. */
export function useOverlays() {
  return use(OverlayActionsContext);
}

/** Returns { isClosing, closeOverlay } of the enclosing overlay, or null on a screen. */
export function useCurrentOverlay() {
  return use(CurrentOverlayContext);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
