import { randomUUID } from 'node:crypto';
import { NEW_VISIT_FIELDS } from '#domain/visits.js';

const COORDINATES_BY_PARTNER = {
  'Delta Garments': [24.0112, 90.3241],
  'Jamuna Fashions': [23.9017, 90.3195],
  'Meghna Apparels': [23.9911, 90.3871],
  'Padma Knitwear': [23.6412, 90.4803],
  'Surma Shirts': [23.8916, 90.4023],
  'Teesta Textiles': [23.8479, 90.2577],
  'Rupsha Outerwear': [23.9482, 90.2756],
  'Turag Trousers': [23.8223, 90.3654],
  'Narsingdi Weaving Mills': [23.9193, 90.7176],
};
// About 60 m.
const CHECK_IN_OFFSET_DEGREES = 0.0004;

// [dayOffset, partner, purpose, follow-up]. A past visit without a check-in becomes missed.
// prettier-ignore
const VISITS = [
  [-12, 'Jamuna Fashions', 'Review shrinkage test', { replanDayOffset: 1 }],
  [-9, 'Padma Knitwear', 'Collect the signed contract'],
  [-8, 'Delta Garments', 'Show samples', { hour: 10, outcome: 'Asked for a collar trial on 40 shirts.' }],
  [-3, 'Delta Garments', 'Collar fusing trial', { hour: 11, outcome: 'Trial approved. The first order follows this month.' }],
  [-3, 'Teesta Textiles', 'Follow up payment', { hour: 15, outcome: 'Cheque collected.' }],
  [-2, 'Padma Knitwear', 'Show stretch tricot samples', { hour: 14, isWithoutLocation: true }],
  [-2, 'Turag Trousers', 'Waistband quality complaint'],
  [-1, 'Surma Shirts', 'Follow up last month’s payment'],
  [0, 'Meghna Apparels', 'Agree summer season prices'],
  [0, 'Delta Garments', 'Confirm the bulk order'],
  [0, 'Rupsha Outerwear', 'Low-temperature fusing trial'],
  [2, 'Narsingdi Weaving Mills', 'Inspect the new looms'],
  [3, 'Surma Shirts', 'Present the cuff range'],
  [8, 'Teesta Textiles', 'Agree prices'],
];

async function seedVisit(
  seeder,
  partnersByName,
  [dayOffset, partnerName, purpose, followUp = {}],
) {
  const { id: partnerId, owner } = partnersByName[partnerName];
  const [plannedLat, plannedLng] = COORDINATES_BY_PARTNER[partnerName];
  const { hour, outcome, isWithoutLocation, replanDayOffset } = followUp;
  const visitId = await seeder.createOwnedDocument(owner, 'visitPlans', {
    ...NEW_VISIT_FIELDS,
    partnerId,
    date: seeder.getDate(dayOffset),
    purpose,
    plannedLat,
    plannedLng,
  });

  if (hour) {
    const checkInAt = seeder.getInstant(dayOffset, hour);
    await seeder.callAt(checkInAt, owner, 'checkInVisit', {
      visitId,
      checkInAt,
      checkInLat: isWithoutLocation
        ? null
        : plannedLat - CHECK_IN_OFFSET_DEGREES,
      checkInLng: isWithoutLocation
        ? null
        : plannedLng + CHECK_IN_OFFSET_DEGREES,
      outcome,
    });
  }
  if (replanDayOffset) {
    await seeder.callAt(
      seeder.getInstant(dayOffset + 1, 9),
      owner,
      'replanVisit',
      {
        visitId,
        newVisitId: randomUUID(),
        date: seeder.getDate(replanDayOffset),
      },
    );
  }
}

export function seedVisits(seeder, partnersByName) {
  return Promise.all(
    VISITS.map(visit => seedVisit(seeder, partnersByName, visit)),
  );
}
