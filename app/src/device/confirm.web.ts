export const confirm = async (question: string, _yes: string, _no: string): Promise<boolean> =>
  window.confirm(question);
