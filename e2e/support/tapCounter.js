/** Counts every tap on the phone from now on. Returns a function that resolves to the count. */
async function startTapCounter({ page }) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    globalThis.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

module.exports = { startTapCounter };
