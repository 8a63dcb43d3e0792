export function CallButtons(_props: { conversationId: string }) {
  return null;
}
