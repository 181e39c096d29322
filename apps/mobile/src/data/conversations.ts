export const conversationKeys = {
  all: ['conversations'],
};
