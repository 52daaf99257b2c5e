import { HP_CODES, hpsWith } from '../hazard/properties.js';

// What makes a waste hazardous is a list of grounds in printing order, such as ['HP7', 'HP14', 'POP'].
const POP = 'POP';
const GROUNDS = [...HP_CODES, POP];

const inOrder = (grounds) => GROUNDS.filter((ground) => grounds.includes(ground));

/** What the technician has ticked, on a case or on a label. */
export const declaredGrounds = ({ declaredHps, popGround }) => inOrder([...declaredHps, popGround && POP]);

/** What an assessment, if there is one, has found. */
export const calculatedGrounds = (assessment) =>
    assessment ? inOrder([...hpsWith(assessment.results, 'triggered'), assessment.popExceeded && POP]) : [];

/** Declared or calculated. */
export const hazardGrounds = (wasteCase) =>
    inOrder([...declaredGrounds(wasteCase), ...calculatedGrounds(wasteCase.assessment)]);

/** The two fields that declare these grounds. */
export const declarationOf = (grounds) => ({
    declaredHps: HP_CODES.filter((hp) => grounds.includes(hp)),
    popGround: grounds.includes(POP),
});
