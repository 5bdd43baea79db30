// Parts of `wording` phrases that several detectors share.

export const MUST =
  '(shall|will|must|agrees? to|undertakes? to|covenants? to|is to|are to|has to|have to|(is|are) (required|obliged|obligated) to)';
export const MUST_NOT =
  '((shall|will|must|may|can|do|should) (not|never)|not to|shall make no|(prohibited|barred) from|not (be )?(permitted|allowed|entitled|authori[sz]ed) to|refrain from|no right to|neither party)';
export const MAY =
  '(may|can|right to|right,|entitled to|permitted to|allowed to|authori[sz]ed to|free to|at liberty to|option to)';
export const ASSET =
  '(premises|property|apartment|unit|dwelling|house|home|flat|room|residence|building|space|suite|shop|vehicle|car|truck|van|vessel|boat|yacht|aircraft|airplane|equipment|goods|machine*|asset)s?';
export const LEASE = '(lease|sublease|agreement|tenancy|contract|charter|rental|hire|licen[cs]e)';
export const DEPOSIT =
  '((?<!direct |pet |key |booking |holding )deposits?(?! (in the(?! (amount|sum))|of any|any) )|(rental |security )bond|bond(?= of|:| is| will| amount)|caution money)';
