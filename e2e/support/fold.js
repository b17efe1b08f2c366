const HINGE_THICKNESS = 20;
const PHONE_VIEWPORT = { width: 390, height: 844 };

export const UNFOLDED_VIEWPORTS = {
  vertical: { width: 840, height: 740 },
  horizontal: { width: 740, height: 840 },
};

/** Unfolds the running app with a hinge in `orientation`, or folds it with null. */
export async function setHinge(page, orientation) {
  await page.setViewportSize(UNFOLDED_VIEWPORTS[orientation] ?? PHONE_VIEWPORT);
  await page.evaluate((value) => globalThis.setHingeOrientation(value), orientation);
}

/** Returns the names of the controls, life panels and sheets that are drawn on the hinge. */
export function listControlsOnHinge(page, orientation) {
  return page.evaluate(
    ({ isVertical, maxOffset }) => {
      const selector =
        'button, input, textarea, [role=dialog], [role=radio], [role=slider], [role=tab]';
      const controls = new Set();
      for (let distance = 0; distance < (isVertical ? innerHeight : innerWidth); distance += 8) {
        for (const offset of [-maxOffset, 0, maxOffset]) {
          const elements = isVertical
            ? document.elementsFromPoint(innerWidth / 2 + offset, distance)
            : document.elementsFromPoint(distance, innerHeight / 2 + offset);
          for (const element of elements) if (element.matches(selector)) controls.add(element);
        }
      }
      return [...controls].map((control) => control.ariaLabel ?? control.textContent);
    },
    { isVertical: orientation === 'vertical', maxOffset: HINGE_THICKNESS / 2 - 1 },
  );
}
