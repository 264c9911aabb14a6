import { InfoCard } from '../../components/InfoCard';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

const TOPICS = [
  {
    icon: 'cellphone-lock',
    title: 'It stays on your phone',
    text: 'Your journal, moods and sessions are stored here. There’s no account, no advertising and no analytics.',
  },
  {
    icon: 'chat-processing-outline',
    title: 'What the coach sees',
    text: 'Only when you send a message: that message, the 10 before it, your focus, and your average mood, average score and top tags from the last 14 days. Never your journal, notes or gratitude.',
  },
  {
    icon: 'server-outline',
    title: 'What our server keeps',
    text: 'It passes your message to the AI model and stores none of it. For the daily limit, it keeps today’s message count under a scrambled form of a random app ID and of your network address.',
  },
  {
    icon: 'heart-outline',
    title: 'Apple Health',
    text: 'On iPhone, if you turn it on, Stillmere adds mindful minutes and moods to Health. It reads nothing from there.',
  },
  {
    icon: 'bell-outline',
    title: 'Widgets and reminders',
    text: 'They show a session, an affirmation or your streak, and never anything you wrote.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Backups and exports',
    text: 'A file goes only where you send it. Backups can be locked with a passphrase; anyone who has a text export can read it. On iPhone, your own iCloud or computer backup includes Stillmere unless you turn that off in Settings.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScrollView tabIndex={0}>
        {TOPICS.map((topic) => (
          <InfoCard key={topic.title} {...topic} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
