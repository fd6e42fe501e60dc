import { asStored, attempt } from '../testing/records';
import { expect, test } from './fixtures';

// In a browser, because only there can a test choose its time zone.

async function answerAt(learner, time, correctly) {
  await learner.page.clock.setFixedTime(new Date(time));
  await learner.id('quick-start').click();
  await learner.answer('Infinitive Quiz', correctly);
  await learner.quit();
}

async function expectTrend(learner, { days, segments, from, mayHaveScores }) {
  await learner.tile('Performance').click();
  // With a scored verb the screen opens on Strongest, and the draw may have repeated one.
  if (mayHaveScores) await learner.page.getByRole('tab', { name: 'Trend' }).click();
  await expect(learner.text(/^\d+ \w{3}: /)).toHaveText(days);
  await expect(learner.id('trend-dot')).toHaveCount(days.length);
  await expect(learner.id('trend-segment')).toHaveCount(segments);
  await expect(learner.page.getByRole('img', { name: /^Line chart/ })).toContainText(
    `${from}Today`,
  );
}

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('one day of data is one dot, and the screen says how scoring starts', async ({
    learner,
  }) => {
    await learner.launch();
    await answerAt(learner, '2027-01-30T12:00:00+01:00', true);
    await expectTrend(learner, { days: ['30 Jan: 100% of 1 answer'], segments: 0, from: '1 Jan' });
    await expect(learner.text('A verb gets its score after three answers')).toBeVisible();
  });

  test('local midnight starts a new day', async ({ learner }) => {
    await learner.launch();
    await answerAt(learner, '2027-01-30T23:59:00+01:00', true);
    await answerAt(learner, '2027-01-31T00:01:00+01:00', false);
    await expectTrend(learner, {
      days: ['31 Jan: 0% of 1 answer', '30 Jan: 100% of 1 answer'],
      segments: 1,
      from: '2 Jan',
    });
  });

  test('a clock change neither skips nor doubles a day, and idle days are gaps', async ({
    learner,
  }) => {
    await learner.launch(
      asStored({ attempts: [attempt('gehen', true, '2027-02-27T23:30:00+01:00')] }),
    );
    await answerAt(learner, '2027-03-26T12:00:00+01:00', true);
    await answerAt(learner, '2027-03-28T01:30:00+01:00', false);
    await answerAt(learner, '2027-03-29T00:30:00+02:00', true);
    await expectTrend(learner, {
      days: ['29 Mar: 100% of 1 answer', '28 Mar: 0% of 1 answer', '26 Mar: 100% of 1 answer'],
      segments: 1,
      from: '28 Feb',
      mayHaveScores: true,
    });
  });
});

test.describe('after flying to Newfoundland', () => {
  test.use({ timezoneId: 'America/St_Johns' });

  test('earlier answers keep their day', async ({ learner }) => {
    await learner.launch(
      asStored({ attempts: [attempt('gehen', false, '2027-01-30T00:30:00+01:00')] }),
    );
    await answerAt(learner, '2027-01-30T22:00:00-03:30', true);
    await expectTrend(learner, { days: ['30 Jan: 50% of 2 answers'], segments: 0, from: '1 Jan' });
    expect((await learner.stored('gvp.attempts.1'))[1].createdAt).toBe('2027-01-30T22:00:00-03:30');
  });
});
