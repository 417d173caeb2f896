/** Android scales text and nothing else, and a few labels cap their scale. */
const DOUBLED_TEXT = `
  .text-xs { font-size: 24px !important; line-height: 32px !important }
  .text-sm { font-size: 28px !important; line-height: 40px !important }
  .text-base { font-size: 32px !important; line-height: 48px !important }
  .text-lg { font-size: 36px !important; line-height: 56px !important }
  .text-2xl { font-size: 33.6px !important; line-height: 45px !important }
  [data-testid=capped-text] .text-xs { font-size: 16.8px !important; line-height: 22px !important }
  [data-testid=capped-text] .text-sm { font-size: 19.6px !important; line-height: 28px !important }
  [data-testid=capped-text] .text-base { font-size: 22.4px !important; line-height: 34px !important }
  [role=tab] .text-xs, [role=status] > .text-xs { font-size: 14.4px !important; line-height: 19px !important }
  [role=status] > .text-base { font-size: 19.2px !important; line-height: 29px !important }
  [role=button] [aria-live].text-xs { font-size: 16.8px !important; line-height: 22px !important }
  [data-testid=banner] .text-xs { font-size: 12px !important; line-height: 16px !important }
  [data-testid=stack-title].text-lg { font-size: 21.6px !important; line-height: 26px !important }
  [data-testid=size-letter].text-base { font-size: 16px !important; line-height: 24px !important }`

/** From the next launch, text is as on a phone set to 200%. */
export function doubleTheText(page) {
  return page.addInitScript((css) => {
    const sheet = new CSSStyleSheet()
    sheet.replaceSync(css)
    document.adoptedStyleSheets = [sheet]
  }, DOUBLED_TEXT)
}

/** Runs in the page. Lists controls that are small or unnamed, and clipped text. */
export function layoutFaults() {
  const faults = []
  const isShown = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true], [inert]")
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement))
  const controls =
    "[role=button], [role=radio], [role=switch], [role=tab], input, textarea"
  for (const control of [...document.querySelectorAll(controls)].filter(
    isShown,
  )) {
    const { width, height } = control.getBoundingClientRect()
    const name = control.getAttribute("aria-label")
    if (!name) faults.push(`no label: ${control.outerHTML.slice(0, 80)}`)
    if (Math.min(width, height) < 47.9) faults.push(`small: ${name}`)
  }
  for (const label of [
    ...document.querySelectorAll("[dir=auto]:not(input, textarea)"),
  ].filter(isShown)) {
    const { left, right, bottom } = label.getBoundingClientRect()
    const holder = (
      label.closest(controls) ?? label.parentElement
    ).getBoundingClientRect()
    const isSnippet =
      getComputedStyle(label).textOverflow === "ellipsis" &&
      !label.closest("[role=tab]")
    const isOffScreen = left < -1 || right > innerWidth + 1
    const spills =
      (isOffScreen && !scrollsSideways(label)) ||
      right > holder.right + 1 ||
      bottom > holder.bottom + 1
    if (spills || (!isSnippet && label.scrollWidth > label.clientWidth + 1))
      faults.push(`clipped: ${label.textContent}`)
  }
  return faults
}
