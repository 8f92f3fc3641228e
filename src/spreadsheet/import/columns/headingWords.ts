// Synonyms, as sources of regular expressions. They match normalized headings, whose words are singular.

export const EXIT = '(exit|exiting|off|out|leave|offstage|off stage|(goe|come|coming) off|last exit)';
export const ENTRANCE =
  '((next |re ?)?(entrance|enter|entering|entry|ent)|on|in|onstage|on stage|return|reappear|back|(back|next|due|goe|needed) (on|in)( ?stage)?|due|due back)';
export const CHANGE = '(qc|(quick ?|costume |fast )?change|changing)';
export const SCENE = '(scene|sc|song|dance|routine|musical no)';
export const PAGE = '(page|pgs?|pp?)';
export const PERFORMER =
  '(performer|actor|actress|dancer|singer|artiste?|student|pupil|child|player|talent|skater|model|person|perf|kid|participant|soloist|vocalist|chorister|musician|gymnast|acrobat|contestant|entertainer|wearer|(cast|company|ensemble) ?member)';
export const CHARACTER = '(character|char|role)';
export const LOOK = '(look|costume|outfit|wardrobe|dress|clothe|garment|item|piece)';
export const LOOK_VERB = `(${CHANGE}|come|coming|going|goe|get|take|taking|put|putting|what come|what goe)`;
export const FROM =
  '(from|out of|off|out|old|current|previous|prev|before|outgoing|start|starting|exit|first|1st|last|1|a)';
export const TO = '(to|into|in to|on|in|new|next|after|incoming|end|ending|entrance|enter|second|2nd|2|b)';
export const LOCATION = '(location|loc|place|position|area|spot|room|site|space|zone|side|wing)';
export const SIDE = '(side|wing|via|door|location|position|sl sr|l r)';
export const STEP = '(step|action|task)';
export const TIME = '(time|timing|sec|second|min|minute|duration|dur|length)';
export const AVAILABLE =
  '(available|avail|allowed|allowance|allott?ed|allocated|given|window|gap|turnaround|turnover|changeover|downtime|timeframe|between|limit)';
export const NEEDED =
  '(needed|need|required|req|reqd|take|taken|estimated?|est|actual|rehearsed|timed|measured|clocked|stopwatch|expected|average|avg|usual|typical)';

/** Words that make a heading about something other than its keyword, as in "Actor notes". */
const OTHER_SUBJECT =
  '(note|comment|count|size|phone|email|call|understudy|cover|old|previous|original|preset|storage|rack|spare|buffer)';

/** Matches a heading that has `keyword` but not `exception`. */
export function matchKeyword(keyword: string, exception = OTHER_SUBJECT): string {
  return `(?!.*\\b(${OTHER_SUBJECT}|${exception})\\b).*\\b${keyword}\\b.*`;
}
