import { createStore } from 'zustand';
import {
  failInterruptedMessages,
  listChatHistory,
  listChatMessages,
  saveChatMessages,
} from '../database/chatRepository';
import { loadCoachSummary } from '../database/coachSummaryRepository';
import { findDraft } from '../database/draftRepository';
import {
  buildCoachRequest,
  CoachLimitError,
  HISTORY_MESSAGE_COUNT,
  isSendable,
  REPLY_TIMEOUT_MS,
} from '../domain/coach';
import { createStoreHook } from './context';

export const useCoachStore = createStoreHook('coach');

const DRAFT_ID = 'coach';
const PAGE_SIZE = 30;

const INITIAL_STATE = {
  /** Newest first; null until the first load has finished. */
  messages: null,
  hasOlderMessages: false,
  summary: null,
  draft: '',
  loadError: null,
  /** Why the last message could not be stored. Its text is still in the draft. */
  saveError: null,
  isSending: false,
  /** {resetsAt} after a 429, where resetsAt is an instant or null. */
  dailyLimit: null,
};

export function createCoachStore({ database, services, events, stores, draftWriter }) {
  const { clock, coachClient } = services;
  /** {messageId, controller} of the one message being sent. Deleting all data clears it. */
  let activeRequest = null;

  const store = createStore((set, get) => {
    /** The thread is ordered by createdAt, which must increase even if the clock is set back. */
    function getNextInstant() {
      return Math.max(clock.getMoment().instant, (get().messages[0]?.createdAt ?? 0) + 1);
    }

    function createMessage(fields) {
      return { id: services.createId(), suggestedSessionIds: [], ...fields };
    }

    /** Puts newestMessages at the newest end of the thread, replacing earlier versions of them. */
    function showMessages(...newestMessages) {
      const ids = newestMessages.map((message) => message.id);
      const olderMessages = get().messages.filter((message) => !ids.includes(message.id));
      set({ messages: [...newestMessages, ...olderMessages] });
    }

    async function fetchReply(text, controller) {
      const { localDate } = clock.getMoment();
      const { history, summary } = await database.read(async (connection) => ({
        history: await listChatHistory(connection, HISTORY_MESSAGE_COUNT),
        summary: await loadCoachSummary(connection, localDate),
      }));
      const { settings } = stores.settings.getState();
      const request = buildCoachRequest({ settings, text, history, summary });
      const timer = setTimeout(() => controller.abort(), REPLY_TIMEOUT_MS);
      try {
        return await coachClient.sendMessage(request, controller.signal);
      } finally {
        clearTimeout(timer);
      }
    }

    async function saveReply(request, message, { reply, suggestedSessionIds }) {
      const messages = [
        createMessage({
          role: 'assistant',
          text: reply,
          createdAt: getNextInstant(),
          suggestedSessionIds: [...new Set(suggestedSessionIds)],
          status: 'sent',
        }),
        { ...message, status: 'sent' },
      ];
      await database.write((connection) => saveChatMessages(connection, messages));
      if (activeRequest !== request) return;
      showMessages(...messages);
      set({ dailyLimit: null });
    }

    async function saveFailure(message, error) {
      showMessages({ ...message, status: 'failed' });
      if (error instanceof CoachLimitError) {
        const { retryAfterSec } = error;
        const resetsAt = retryAfterSec && clock.getMoment().instant + retryAfterSec * 1000;
        set({ dailyLimit: { resetsAt } });
      }
      // If this write fails, the row stays pending and the next loadThread marks it as failed.
      await database
        .write((connection) => failInterruptedMessages(connection, null))
        .catch(() => {});
    }

    async function deliverMessage(request, message) {
      try {
        const reply = await fetchReply(message.text, request.controller);
        if (activeRequest === request) await saveReply(request, message, reply);
      } catch (error) {
        if (activeRequest === request) await saveFailure(message, error);
      }
    }

    /**
     * Stores and shows the message before any request is made, because the thread draws the crisis
     * notice with it. runWrite runs the transaction that stores it.
     */
    async function submitMessage(unsentMessage, runWrite = database.write) {
      if (activeRequest) return;
      const message = { ...unsentMessage, createdAt: getNextInstant(), status: 'pending' };
      const request = { messageId: message.id, controller: new AbortController() };
      activeRequest = request;
      set({ isSending: true, saveError: null });
      try {
        await runWrite((connection) => saveChatMessages(connection, [message]));
        if (activeRequest !== request) return;
        showMessages(message);
        await deliverMessage(request, message);
      } catch (saveError) {
        set({ saveError });
      } finally {
        if (activeRequest === request) {
          activeRequest = null;
          set({ isSending: false });
        }
      }
    }

    return {
      ...INITIAL_STATE,
      isOnline: true,

      /** Keeps isOnline current until the returned function is called. */
      watchNetwork: () => services.network.subscribe((isOnline) => set({ isOnline })),

      async loadThread() {
        const { instant, localDate } = clock.getMoment();
        const limit = Math.max(PAGE_SIZE, get().messages?.length ?? 0);
        try {
          const { messages, summary, storedDraft } = await database.write(async (connection) => {
            await failInterruptedMessages(connection, activeRequest?.messageId ?? null);
            return {
              messages: await listChatMessages(connection, limit),
              summary: await loadCoachSummary(connection, localDate),
              storedDraft: await findDraft(connection, DRAFT_ID),
            };
          });
          set((state) => ({
            messages,
            summary,
            hasOlderMessages: messages.length === limit,
            draft: state.messages ? state.draft : (storedDraft?.text ?? ''),
            dailyLimit: state.dailyLimit?.resetsAt > instant ? state.dailyLimit : null,
            loadError: null,
          }));
        } catch (loadError) {
          set({ loadError });
        }
      },

      async loadOlderMessages() {
        if (!get().hasOlderMessages) return;
        const oldestMessage = get().messages.at(-1);
        try {
          const page = await database.read((connection) =>
            listChatMessages(connection, PAGE_SIZE, oldestMessage),
          );
          // An overlapping call may already have appended this page.
          if (get().messages?.at(-1)?.id !== oldestMessage.id) return;
          set({
            messages: [...get().messages, ...page],
            hasOlderMessages: page.length === PAGE_SIZE,
          });
        } catch (loadError) {
          set({ loadError });
        }
      },

      setDraft(text) {
        set({ draft: text });
        draftWriter.scheduleDraft(DRAFT_ID, text === '' ? null : { text });
      },

      async sendDraft() {
        const { draft } = get();
        if (!isSendable(draft)) return;
        await submitMessage(createMessage({ role: 'user', text: draft.trim() }), async (save) => {
          await draftWriter.finishDraft(DRAFT_ID, save);
          // Whatever was typed during the write starts the next draft.
          get().setDraft(get().draft.replace(draft, ''));
        });
      },

      /** Sends text and leaves the draft as it is. */
      sendQuickPrompt: (text) => submitMessage(createMessage({ role: 'user', text })),

      /** The message keeps its id and moves to the end of the thread, where its reply will be. */
      retryMessage: (message) => submitMessage(message),
    };
  });

  events.subscribe('dataDeleting', () => {
    activeRequest?.controller.abort();
    activeRequest = null;
    store.setState(INITIAL_STATE);
  });
  return store;
}
