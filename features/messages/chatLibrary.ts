// The chat UI is loaded through this file alone, which keeps it in a chunk of its own.
export { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
