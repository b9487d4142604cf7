import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 150;

function readScreenForeground(): string | undefined {
  const screen = document
    .elementsFromPoint(1, 1)
    .find(element => element.classList.contains('bg-background'));
  return (
    screen &&
    `rgb(${getComputedStyle(screen).getPropertyValue('--color-foreground')})`
  );
}

/** Returns the text color of the topmost screen, because StatusBar does nothing in a browser. */
export function useScreenForeground(): string | undefined {
  const [color, setColor] = useState<string>();
  useEffect(() => {
    const timer = setInterval(
      () => setColor(readScreenForeground()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return color;
}
