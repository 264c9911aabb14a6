import { randomUUID } from 'node:crypto';
import { createCoachFake } from '../../dev/coachFake';
import { saveChatMessages } from '../../frontend/database/chatRepository';
import { launchApp, pressControl, typeText } from './app';
import { seedDatabase } from './records';
import { createTestServices } from './services';

export const INPUT_LABEL = 'Message your coach';

/** Creates messageCount delivered messages, from "Message 1" on, alternating between the roles. */
export function createConversation(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `Message ${index + 1}`,
    createdAt: Date.parse('2027-01-10T09:00:00Z') + index,
    suggestedSessionIds: [],
    status: 'sent',
  }));
}

/** Opens the Coach screen from Today. fakeOptions are passed to createCoachFake. */
export async function openCoach({ records, messages = [], fakeOptions, overrides } = {}) {
  const services = createTestServices({ coachClient: createCoachFake(fakeOptions), ...overrides });
  await seedDatabase(services.connection, records);
  await saveChatMessages(services.connection, messages);
  await launchApp(services);
  await pressControl('Open coach');
  return services;
}

export async function sendMessage(text) {
  typeText(INPUT_LABEL, text);
  await pressControl('Send');
}
