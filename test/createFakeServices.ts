import { randomUUID } from 'node:crypto';
import type { HostInstance } from 'react-native';
import type { MailDraft, MailResult, Printer, Services, SharedFileType } from '../src/services/Services';
import { buildStoredContent, type StoredData } from './buildStoredContent';
import { createFakeFiles } from './createFakeFiles';
import { createFakePersistence } from './createFakePersistence';
import { createFaults, type Faults } from './createFaults';

type FakeFiles = ReturnType<typeof createFakeFiles>;

function createFakeClock() {
  // 10 Jan 2027 in Singapore, in UTC and in the Americas.
  let currentMs = Date.parse('2027-01-10T10:00:00.000Z');
  return {
    getCurrentDate: () => new Date(currentMs),
    advanceByMs(durationMs: number) {
      currentMs += durationMs;
    },
  };
}

/** The "PDF" is a fake file whose text is the HTML. */
function createFakePrinter(faults: Faults, files: FakeFiles) {
  const calls: { html: string; marginPt: number }[] = [];
  return {
    calls,
    marginSource: 'CSS' as Printer['marginSource'],
    async printToFile(html: string, marginPt: number) {
      calls.push({ html, marginPt });
      await faults.apply('print');
      return files.addFile('print', `${randomUUID()}.pdf`, html);
    },
  };
}

function createFakeSharing(faults: Faults, files: FakeFiles) {
  const calls: { uri: string; text: string; fileType: SharedFileType; dialogTitle: string }[] = [];
  return {
    calls,
    async shareFile(uri: string, options: { fileType: SharedFileType; dialogTitle: string }) {
      calls.push({ uri, text: files.getText(uri), ...options });
      await faults.apply('share');
    },
  };
}

function createFakeMail(faults: Faults, files: FakeFiles) {
  const mail = {
    calls: [] as (MailDraft & { attachmentText: string })[],
    hasAccount: true,
    result: 'CLOSED' as MailResult,
    async isAvailable() {
      await faults.apply('checkMail');
      return mail.hasAccount;
    },
    async composeDraft(draft: MailDraft) {
      mail.calls.push({ ...draft, attachmentText: files.getText(draft.attachmentUri) });
      await faults.apply('mail');
      return mail.result;
    },
  };
  return mail;
}

function createFakeHaptics() {
  const calls: ('selection' | 'success' | 'warning')[] = [];
  return {
    calls,
    playSelection: () => void calls.push('selection'),
    playSuccess: () => void calls.push('success'),
    playWarning: () => void calls.push('warning'),
  };
}

function createFakeBackButton() {
  let listeners: (() => void)[] = [];
  return {
    addListener(listener: () => void) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    /** Returns whether a listener consumed the press. */
    press(): boolean {
      const listener = listeners.at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}

function createFakeScreenReader() {
  const focusedViews: HostInstance[] = [];
  return { focusedViews, moveFocus: (view: HostInstance) => void focusedViews.push(view) };
}

function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services. `faults` makes an operation fail or hang, and `calls` records what a capability received. */
export function createFakeServices(storedData: StoredData = {}) {
  const faults = createFaults();
  const clock = createFakeClock();
  const files = createFakeFiles(faults, clock);

  const services = {
    persistence: createFakePersistence(faults, buildStoredContent(storedData)),
    printer: createFakePrinter(faults, files),
    sharing: createFakeSharing(faults, files),
    mail: createFakeMail(faults, files),
    files,
    haptics: createFakeHaptics(),
    backButton: createFakeBackButton(),
    screenReader: createFakeScreenReader(),
    clock,
    idGenerator: { createUuid: (): string => randomUUID() },
    splashScreen: createFakeSplashScreen(),
    appVersion: '1.0.0',
  } satisfies Services;
  return { ...services, faults };
}
