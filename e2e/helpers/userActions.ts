import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export function getControl(page: Page, role: Role, name: Name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressControl(page: Page, role: Role, name: Name) {
  return getControl(page, role, name).click();
}

export function pressButton(page: Page, name: Name) {
  return pressControl(page, 'button', name);
}

export function fillField(page: Page, label: string, text: string) {
  return getControl(page, 'textbox', label).fill(text);
}

/** Screens lower in the navigation stack stay in the DOM, so only visible text matches. */
export function getText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function expectText(page: Page, text: Name) {
  return expect(getText(page, text)).toBeVisible();
}

export async function signUp(page: Page, displayName: string) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', 'tall oak tree');
  await pressButton(page, 'Create account');
  await expectText(page, 'Set up your team');
}

export async function createTeam(page: Page, teamName: string) {
  await fillField(page, 'Team name', teamName);
  await fillField(page, 'Tax rate', '20');
  await pressButton(page, 'Create team');
  await expect(getControl(page, 'heading', teamName)).toBeVisible();
}

/** Creates a client from the job form, and selects it. */
export async function createClient(page: Page, clientName: string, address: string) {
  await pressButton(page, /^Client:/);
  await fillField(page, 'Client name', clientName);
  await fillField(page, 'Address', address);
  await pressButton(page, 'Save client');
  await expect(getControl(page, 'textbox', 'Site address')).toHaveValue(address);
}

export async function openJob(page: Page, title: string) {
  await pressControl(page, 'tab', 'Jobs');
  await pressControl(page, 'radio', /^All/);
  await pressButton(page, new RegExp(`^${title}`));
  await expect(getControl(page, 'heading', title)).toBeVisible();
}

/** Adds a hazard that scores 12 High, with one control, to the open draft assessment. */
export async function addChainsawHazard(page: Page) {
  await pressButton(page, /^Equipment/);
  await pressButton(page, 'Chainsaw');
  await pressControl(page, 'radio', /^Likelihood 3/);
  await pressControl(page, 'radio', /^Severity 4/);
  await pressControl(page, 'checkbox', 'Trained operators only');
  await pressButton(page, 'Save hazard');
  await expectText(page, '1 of 7 groups checked');
}

export async function signOffAssessment(page: Page) {
  await pressButton(page, 'Sign off');
  await pressButton(page, 'Sign and lock');
  await expectText(page, 'Signed off and locked');
}

export async function completeJob(page: Page) {
  await pressButton(page, 'Complete job');
  await pressButton(page, 'Mark as completed');
  await expectText(page, 'Completed');
}
