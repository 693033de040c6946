import { useServices } from './use-services';

export function useShare(): (text: string) => void {
  const { sharing } = useServices();
  return (text) => {
    sharing.shareText(text).catch(console.warn);
  };
}
