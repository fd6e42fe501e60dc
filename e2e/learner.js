import { expect } from '@playwright/test';
import { glossOf } from '../content/english';
import { chunksOf, formOf } from '../content/german';
import { tenseName } from '../content/grammar';
import { pictures, questions } from '../content/quizzes';
import { sentenceOf } from '../content/sentences';
import { ALL_CELLS, verbNamed } from '../testing/cells';

const PAST_TAP_GUARD_MS = 280;

const CELLS = ALL_CELLS.map(({ verb, tense, person }) => ({
  tense: tenseName(tense),
  gloss: glossOf(verb, tense, person),
  form: formOf(verb, tense, person),
  chunks: chunksOf(verb, tense, person),
  sentence: sentenceOf(verb, tense, person),
}));

/** Plays the app from what its screens show, as someone who knows every answer. */
export class Learner {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  id = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  button = (name) => this.page.getByRole('button', { name, exact: true });
  tile = (title) => this.page.getByRole('button', { name: new RegExp(`^${title}`) });
  tick = (name) => this.page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
  options = () => this.id(/^option-\d$/).allTextContents();
  prompt = () => this.id('prompt').textContent();

  /** `stored` is what the device holds before this first launch. */
  async launch(stored = {}) {
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate((values) => Object.assign(localStorage, values) && null, stored);
    await this.page.goto(this.url);
  }

  stored = (key) => this.page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
  back = () => this.button('Back').click();

  async startGame(title) {
    await this.tile('Practice').click();
    await this.page.getByRole('radio', { name: title }).click();
    await this.button('Start').click();
  }

  async quit() {
    await this.button('Quit round').click();
    await this.button('Quit').click();
  }

  async settle() {
    await this.id('prompt').waitFor();
    // The page's own timer, which on a busy machine still fires after the app's.
    await this.page.evaluate(
      (ms) => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), ms)),
      PAST_TAP_GUARD_MS,
    );
  }

  async #cellsOnCard() {
    const [gloss, tense] = [await this.prompt(), await this.id('tense').textContent()];
    return CELLS.filter((cell) => cell.gloss === gloss && cell.tense === tense);
  }

  async #choose(rightTexts, correctly) {
    const options = await this.options();
    expect(options.filter((option) => rightTexts.includes(option))).toHaveLength(1);
    const index = options.findIndex((option) => rightTexts.includes(option) === correctly);
    return [this.id(`option-${index}`)];
  }

  wallTile = (text) =>
    this.page
      .getByRole('group', { name: 'Tiles' })
      .getByRole('button', { name: text, exact: true })
      .first();

  async wallChunks() {
    const tiles = await this.page
      .getByRole('group', { name: 'Tiles' })
      .getByRole('button')
      .allTextContents();
    const cells = await this.#cellsOnCard();
    return cells
      .map((cell) => cell.chunks)
      .find(
        (chunks) =>
          chunks.length + 2 === tiles.length && chunks.every((chunk) => tiles.includes(chunk)),
      );
  }

  async gapWord() {
    const [english, tense] = [await this.prompt(), await this.id('tense').textContent()];
    const shown = (await this.id('gap-sentence').textContent()).replaceAll('\u00a0', '');
    const pattern = new RegExp(`^${shown.replaceAll('_', '.')}$`);
    const { german, gapStart, gapLength } = CELLS.find(
      (cell) =>
        cell.tense === tense &&
        cell.sentence.english === english &&
        pattern.test(cell.sentence.german),
    ).sentence;
    return german.slice(gapStart, gapStart + gapLength);
  }

  async #quizQuestion() {
    const picture = this.id('picture').locator('img');
    const source = (await this.id('picture').count()) > 0 && (await picture.getAttribute('src'));
    const [prompt, options] = [await this.prompt(), await this.options()];
    return questions.find(
      (question) =>
        question.prompt === prompt &&
        question.options.every((option) => options.includes(option)) &&
        (!source || pictures[question.imageAsset] === source),
    );
  }

  /** The controls to tap, in order, to answer the item on screen. */
  async tapsFor(game, correctly = true) {
    switch (game) {
      case 'Infinitive Quiz':
        return this.#choose([verbNamed(await this.prompt()).english], correctly);
      case 'Conjugation Quiz':
        return this.#choose(
          (await this.#cellsOnCard()).map((cell) => cell.form),
          correctly,
        );
      case 'Snap Game': {
        const [german, english] = [await this.prompt(), await this.id('english').textContent()];
        const isMatch = CELLS.some(
          ({ sentence }) => sentence.german === german && sentence.english === english,
        );
        return this.#choose([isMatch ? 'Match' : 'No Match'], correctly);
      }
      case 'Word Wall': {
        const chunks = await this.wallChunks();
        return [...(correctly ? chunks : chunks.slice(1)).map(this.wallTile), this.button('Check')];
      }
      case 'Gapfill': {
        const keys = [...(await this.gapWord())].map(this.button);
        return correctly ? keys : [this.button('Reveal'), ...keys.slice(1)];
      }
      default: {
        const { options, correctIndex } = await this.#quizQuestion();
        return this.#choose([options[correctIndex]], correctly);
      }
    }
  }

  /** Answers, then touches the verdict so that it stays. Returns the item's prompt. */
  async answer(game = 'Infinitive Quiz', correctly = true) {
    await this.settle();
    const prompt = await this.prompt();
    // Watching from inside the page, since a right answer's verdict may be gone in 0.8 s.
    await this.page.evaluate(() => {
      new MutationObserver((_, observer) => {
        const verdict = document.querySelector('[data-testid=verdict]');
        if (!verdict) return;
        observer.disconnect();
        verdict.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
      }).observe(document.body, { childList: true, subtree: true });
    });
    for (const control of await this.tapsFor(game, correctly)) await control.click();
    await expect(this.id('verdict')).toContainText(correctly ? 'Right!' : 'Not quite.');
    return prompt;
  }

  next = () => this.id('next').click();

  /** Plays to Results by a pattern such as "++-": right, right, wrong. Returns the prompts. */
  async play(pattern, game = 'Infinitive Quiz', onEachItem = () => {}) {
    const prompts = [];
    for (const mark of pattern) {
      prompts.push(await this.answer(game, mark === '+'));
      await onEachItem();
      await this.next();
    }
    const right = [...pattern].filter((mark) => mark === '+').length;
    await expect(this.id('results')).toContainText(`${right} / ${pattern.length}`);
    return prompts;
  }

  /** The infinitives of the rows on screen, from the top. */
  listedVerbs = () =>
    this.id('verb-row').evaluateAll((rows) =>
      rows.map((row) => row.querySelector('[lang=de]').textContent),
    );
}
