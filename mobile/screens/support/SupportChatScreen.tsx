export function SupportChatScreen() {
  return null;
}
