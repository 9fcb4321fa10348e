export const askToRing = async (): Promise<'web'> => 'web';
export async function solve(): Promise<void> {}
export async function sendTestNotification(): Promise<void> {}
