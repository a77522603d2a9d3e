import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';

import { useServices } from '../hooks/useServices';
import { SHEET_ANIMATION, SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'isClosing'> {
  isVisible: boolean;
}

/**
 * A modal bottom sheet above the navigator. Its children are mounted anew each time that it opens,
 * and they receive the root navigation object, not the screen's.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  const { registerOpenSheet } = useServices().feedbackStore.getState();
  const sheetId = useId();
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('closed');
  const [openCount, setOpenCount] = useState(0);
  // The panel keeps its last content while it slides out.
  const lastVisibleProps = useRef(panelProps);

  if (isVisible && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!isVisible && phase === 'open') {
    setPhase('closing');
  }

  useEffect(() => {
    if (isVisible) {
      lastVisibleProps.current = panelProps;
    }
  });

  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible, registerOpenSheet]);

  useEffect(() => {
    if (phase !== 'closing') {
      return undefined;
    }

    const timer = setTimeout(() => setPhase('closed'), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') {
    return null;
  }

  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${openCount}`}
        {...(isVisible ? panelProps : lastVisibleProps.current)}
        isClosing={!isVisible}
      />
    </Portal>
  );
}
