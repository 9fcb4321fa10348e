import { onPlatform } from '../../catalogue/authority.ts';

// prettier-ignore
export default onPlatform({ platform: 'awb-koeln', evidence: 'documented', asOf: '2026-07-20', load: () => import('./connector.ts') }, [
  { id: 'koeln', name: 'AWB Köln', areas: ['05315'], link: 'https://www.awbkoeln.de/', sample: 'Willy-Brandt-Platz 2, 50679 Köln' },
]);
