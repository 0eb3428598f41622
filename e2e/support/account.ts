import { expect, type Locator, type Page } from '@playwright/test';

export const EMAIL = 'ada@example.com';
export const PASSWORD = 'quiet lantern orbits the marmalade';

export interface Person {
  email?: string;
  password?: string;
}

/** Earlier pages of the stack stay in the document, hidden. */
export function field(page: Page, label: string | RegExp): Locator {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'));
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function expectSignedIn(page: Page): Promise<void> {
  await expect(page).not.toHaveURL(/\/(welcome|sign-up|log-in|recover|lost-authenticator)/);
}

async function openApp(page: Page): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
}

export async function readTiles(page: Page, name: string): Promise<string[]> {
  const tiles = page.getByRole('group', { name }).getByRole('listitem');
  await expect(tiles.first()).toBeVisible();
  return (await tiles.allInnerTexts()).map((text) => text.trim().split(/\s+/).at(-1)!);
}

/** Reads the phrase that is shown and types the words that are asked for. It does not submit. */
export async function copyPhrase(page: Page): Promise<string> {
  const words = await readTiles(page, 'Recovery phrase');
  await press(page, 'I have written it down');
  const asked = field(page, /^Word \d+$/);
  await expect(asked).toHaveCount(3);
  for (const input of await asked.all()) {
    const position = Number((await input.getAttribute('aria-label'))!.replace('Word ', ''));
    await input.fill(words[position - 1]!);
  }
  return words.join(' ');
}

export async function fillSignUp(
  page: Page,
  { email = EMAIL, password = PASSWORD }: Person = {},
): Promise<void> {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Repeat password').fill(password);
  await press(page, 'Continue');
}

/** From the welcome page, or a blank one, to the first page of a new account. */
export async function signUp(
  page: Page,
  { email = EMAIL, password = PASSWORD }: Person = {},
): Promise<Required<Person> & { phrase: string }> {
  await openApp(page);
  await press(page, 'Sign up');
  await fillSignUp(page, { email, password });
  const phrase = await copyPhrase(page);
  await press(page, 'Create account');
  await expectSignedIn(page);
  return { email, password, phrase };
}

/** From the welcome page, or a blank one, as far as sending the password. */
export async function sendPassword(
  page: Page,
  { email = EMAIL, password = PASSWORD }: Person = {},
): Promise<void> {
  await openApp(page);
  await press(page, 'Log in');
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function logIn(page: Page, person: Person & { code?: string } = {}): Promise<void> {
  await sendPassword(page, person);
  if (person.code) await field(page, '6-digit code').fill(person.code);
  await expectSignedIn(page);
}
