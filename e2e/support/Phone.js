const { expect } = require('@playwright/test');

const SETTLE_DELAY_MS = 500;
const THEME_DELAY_MS = 150;

/** One phone with the app open. Its locators skip the screens that the navigator keeps hidden. */
class Phone {
  constructor(page) {
    this.page = page;
  }

  /** A string matches exactly. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** A string matches the start of the accessible name. */
  getControl(role, name) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`)
        : name;
    return this.page.getByRole(role, { name: pattern }).first();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Chooses an action from the screen's menu, or from that of the row titled `rowTitle`. */
  async chooseMenuAction(name, rowTitle) {
    await this.tapButton(
      rowTitle ? `More actions for ${rowTitle}` : 'More actions',
    );
    await this.tapButton(name);
  }

  /** Opens a tab of the tab bar or of a segmented control. */
  openTab(name) {
    return this.getControl('tab', name).click();
  }

  goBack() {
    return this.page
      .getByLabel(/(Go|,) back$/)
      .filter({ visible: true })
      .click();
  }

  chooseOption(name) {
    return this.getControl('radio', name).click();
  }

  /** Fills the last input with each label. */
  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .last()
        .fill(value);
    }
  }

  async chooseMember({ name, company }) {
    await this.tapButton('Member:');
    await this.chooseSearchResult(company ?? name);
  }

  /** Waits for the open sheet's rows to be filtered, since a click on a row that then moves is lost. */
  async chooseSearchResult(query) {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('searchbox').fill(query);
    const result = sheet.getByRole('button', { name: query });
    await result.waitFor();
    await expect(
      sheet.getByRole('button').filter({ hasText: /\S/, hasNotText: query }),
    ).toHaveCount(0);
    await result.click();
    await expect(sheet).toBeHidden();
  }

  /** Scrolls down until the button exists, since a long list renders only the rows near the screen. */
  async scrollToButton(name) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await expect(async () => {
      await this.page.mouse.wheel(0, height / 4);
      await this.getButton(name).waitFor({ timeout: SETTLE_DELAY_MS });
    }).toPass({ intervals: [0] });
  }

  /** Returns all that the app has stored, as one string. */
  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Answers the file chooser that the button opens. `files` is the argument of Playwright's `setFiles`. */
  async chooseFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** `colorScheme` must differ from the current one. A busy browser reports the change late. */
  async switchColorScheme(colorScheme) {
    const listener = await this.page.evaluateHandle(() => {
      const query = globalThis.matchMedia('(prefers-color-scheme: dark)');
      return {
        query,
        change: new Promise(resolve => (query.onchange = () => resolve())),
      };
    });
    await this.page.emulateMedia({ colorScheme });
    await listener.evaluate(({ change }) => change);
    await this.page.waitForTimeout(THEME_DELAY_MS);
  }

  /** Writes `screenshots/<width>/<name>-light.png` and `-dark.png`. */
  async takeScreenshots(name, { isLoading = false } = {}) {
    if (!isLoading)
      await expect(this.getControl('progressbar', 'Loading')).toBeHidden();
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    for (const colorScheme of ['dark', 'light']) {
      await this.switchColorScheme(colorScheme);
      await this.page.screenshot({
        path: `screenshots/${this.page.viewportSize().width}/${name}-${colorScheme}.png`,
      });
    }
  }
}

module.exports = { Phone };
