import { DATES, lookUp, type Scenario } from './look-up.ts';

const FAULTS = {
  'an empty reply': () => new Response(''),
  'an error page': () => new Response('<html><h1>Internal Server Error</h1></html>', { status: 500 }),
  'a block page': () => new Response('<html><body><p>Zu viele Anfragen. Zugriff gesperrt.</p></body></html>'),
};

interface Contract extends Scenario {
  /** A fault that the real service also sends for an unknown address, so that the two cannot be told apart. */
  unknownLooksLike?: keyof typeof FAULTS;
}

/** What every connector must do. */
export function describeContract(contract: Contract) {
  const { address, serve, unknownLooksLike } = contract;

  describe('the connector contract', () => {
    test('finds the dates of an address', async () => {
      expect(await lookUp(contract)).toMatchObject({ status: 'found', days: DATES });
    });

    if (address.street) {
      test('gives no dates for an unknown street', async () => {
        const { status } = await lookUp({ ...contract, choose: [] }, { street: 'Nirgendwoallee' });
        expect(['not-found', 'choose']).toContain(status);
      });
    }

    test.each(Object.entries(FAULTS))('takes %s at any step as unavailable', async (name, fault) => {
      const failures = name === unknownLooksLike ? ['unavailable', 'not-found'] : ['unavailable'];
      const steps = (await lookUp(contract)).requests.length;
      for (let healthy = 0; healthy < steps; healthy++) {
        let seen = 0;
        const { status, days } = await lookUp({
          ...contract,
          serve: (request, dates) => (seen++ < healthy ? serve(request, dates) : fault()),
        });
        // Once the dates are in, a further request may fail.
        if (status === 'found') expect({ healthy, days }).toEqual({ healthy, days: DATES });
        else
          expect(failures.map((failure) => `${failure} at ${healthy}`)).toContain(`${status} at ${healthy}`);
      }
    });

    test('takes a calendar without coming dates as unavailable', async () => {
      for (const dates of [[], ['2026-01-09']]) {
        const { status } = await lookUp({ ...contract, dates });
        expect(unknownLooksLike ? ['unavailable', 'not-found'] : ['unavailable']).toContain(status);
      }
    });

    test.each([
      ['has January in December', '2026-12-20', ['2026-12-22', '2026-12-29', '2027-01-05']],
      ['keeps December while next year is unpublished', '2026-12-20', ['2026-12-22', '2026-12-29']],
      ['has January when December is over', '2026-12-30', ['2027-01-05', '2027-01-12']],
      ['asks for the new year in January', '2027-01-02', ['2027-01-05', '2027-01-12']],
    ])('%s', async (_, today, dates) => {
      expect(await lookUp({ ...contract, today, dates })).toMatchObject({ status: 'found', days: dates });
    });
  });
}
