body:has([data-insets='notch']) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

body:has([data-insets='status-bar']) {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the padding of
 * any element that measures those values.
 */
body:has([data-insets]) > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: calc(var(--inset-bottom) / 5) 28px 0 36px;
  font: 700 15px Figtree;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
