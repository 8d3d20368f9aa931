import ChatScreen from "./ChatScreen";
import ConversationsScreen from "./ConversationsScreen";
import NewConversationScreen from "./NewConversationScreen";

export const messageRoutes = [
  { name: "Conversations", component: ConversationsScreen, path: "chats" },
  { name: "NewConversation", component: NewConversationScreen, isModal: true },
  { name: "Chat", component: ChatScreen, path: "chats/:userId" },
];
