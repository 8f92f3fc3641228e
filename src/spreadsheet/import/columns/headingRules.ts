import type { CellType } from './cellTypes';
import type { ColumnField } from './columnFields';
import {
  AVAILABLE,
  CHANGE,
  CHARACTER,
  ENTRANCE,
  EXIT,
  FROM,
  LOCATION,
  LOOK,
  LOOK_VERB,
  matchKeyword,
  NEEDED,
  PAGE,
  PERFORMER,
  SCENE,
  SIDE,
  STEP,
  TIME,
  TO,
} from './headingWords';

/**
 * A score from 1 to 100 that ranks rival columns, a pattern for a whole normalized heading, and the cell
 * types that the rule is limited to. A pattern that contains `.*` matches by keyword.
 */
type HeadingRule = [score: number, pattern: string, cellTypes?: CellType[]];

const NUMBERS: CellType[] = ['integer', 'decimal'];
const DURATIONS: CellType[] = ['duration', 'empty', ...NUMBERS];
const CLOCKS: CellType[] = ['clock', 'duration'];
const TIMES: CellType[] = ['clock', ...DURATIONS];
const LOCATIONS: CellType[] = ['side', 'location'];
const NAMES: CellType[] = ['text', 'lookPair', 'empty'];
const FLAGS: CellType[] = ['flag', 'integer', 'empty'];

export const HEADING_RULES: Record<Exclude<ColumnField, 'unmapped'>, HeadingRule[]> = {
  cueLabel: [
    [100, '(cue|q)( label| name| no| id| ref)?'],
    [
      90,
      '(qc|lx|lq)( no| id| cue| q)?|(light|lighting|sound|exit|start|sm|change) (cue|q)( no)?|label|cue (line|point)',
    ],
    [70, matchKeyword('cue', ENTRANCE)],
    [65, `((act|exit|off|after|from|end of) )?${SCENE}( no| name| title| off| out| ${SCENE}| ${PAGE})*`],
    [60, `((script|exit|off|score) )?${PAGE}( no| off| out| ${SCENE})?`],
    [55, `${CHANGE}( name)?|when|after|during|moment`],
    [50, matchKeyword(`(${SCENE}|${PAGE})`, `${ENTRANCE}|next|${TIME}|${LOCATION}`)],
    [45, `(${CHANGE} )?(no|id|ref)`],
    [42, 'sq|trigger|beat|bar|measure|unit|segment|event|title|(after )?line|called on|point in show'],
    [40, 'exit( line)?|act', ['text', ...NUMBERS]],
  ],
  cueOrder: [
    [100, '(cue |running |run |show )?order|seq|sequence', ['empty', ...NUMBERS]],
    [35, `(${CHANGE} )?(no|id)`, ['integer']],
  ],
  section: [
    [100, '(section|act|half)( no)?'],
    [60, 'part', ['integer']],
  ],
  start: [
    [100, `(window |${CHANGE} )?(start|begin)( time| at)?|(cue|exit) time|time of exit|time code|timecode`],
    [95, 'exit( at)?', [...CLOCKS, 'empty']],
    [90, `(time )?${EXIT}( time| at)?|from`, CLOCKS],
    [
      80,
      '(show |elapsed )(time|clock)|clock( time)?|elapsed|time (in|into) show|time of day|time ?stamp|when|at',
      CLOCKS,
    ],
    [80, '(run|running) (time|clock)', ['clock']],
    [75, `(${CHANGE} |approx )?(time|timing)|time of change`, ['clock']],
    [70, matchKeyword('(start|exit|leave)', `${SCENE}|${PAGE}|cue|line`), CLOCKS],
    [45, matchKeyword('(off|out|offstage)'), ['clock']],
    [45, '(run|running) (time|clock)', ['duration']],
    [35, 'exit', NUMBERS],
    [25, '.*', ['clock']],
  ],
  end: [
    [100, `(window |${CHANGE} )?(end|finish)( time| at)?|time of entrance`],
    [95, 'entrance', ['empty']],
    [90, `(time )?${ENTRANCE}( time| at| by)?|to|until|ready( by)?`, CLOCKS],
    [
      70,
      matchKeyword('(entrance|enter|entry|return)', `${SCENE}|${PAGE}|cue|line|to|until|till|before`),
      CLOCKS,
    ],
    [45, matchKeyword('(on|onstage|back|due|ready|deadline|finish|entrance)'), ['clock']],
    [35, 'entrance', NUMBERS],
  ],
  length: [
    [100, `(${CHANGE} )?(${TIME} )?${AVAILABLE}( ${TIME})?`],
    [95, matchKeyword(AVAILABLE, 'start|end'), TIMES],
    [
      92,
      `${TIME} off ?stage|off ?stage (${TIME}|for)|off for|how long off|${TIME} (to|until|till|before) ${ENTRANCE}|(time )?((we|they) )?(have|has|got)`,
      TIMES,
    ],
    [90, `length|len|${TIME} (to|for) ${CHANGE}`],
    [80, `${TIME} off|off ${TIME}`, DURATIONS],
    [70, `${CHANGE} ${TIME}|(length|duration) of ${CHANGE}|duration|dur|how long|min|minute|sec|second`],
    [60, '(approx )?(time|timing)', [...DURATIONS, 'text', 'timedSteps']],
    [
      40,
      matchKeyword(`(${TIME}|long)`, `${SCENE}|${NEEDED}|${STEP}|no|act|show|run|running|total|walk|left`),
      ['duration', ...NUMBERS],
    ],
    [30, 'break|interval|span|leeway|max|maximum', DURATIONS],
    [25, matchKeyword('\\w+', `${TIME}|total|walk|margin|slack|difference`), ['duration']],
  ],
  timeNeeded: [
    [98, `(${CHANGE} )?(${TIME} )?${NEEDED}( ${CHANGE})?( ${TIME})?|dressing time`, TIMES],
    [
      90,
      `(dress|work|practice|rehearsal) ${TIME}|${TIME} (to dress|to complete|in rehearsal|used)`,
      DURATIONS,
    ],
    [85, matchKeyword(NEEDED, `dresser|crew|hand|people|helper|by|${AVAILABLE}|${EXIT}|start`), TIMES],
    [58, `${CHANGE} ${TIME}|${TIME} (to|for|of) ${CHANGE}|duration|how long|total( ${TIME})?`, DURATIONS],
  ],
  performer: [
    [100, `${PERFORMER}( name| character| role)?|name of ${PERFORMER}`],
    [85, matchKeyword(PERFORMER, `no|${EXIT}|${ENTRANCE}|dresser|${STEP}`), NAMES],
    [
      75,
      'who( change| is changing| changing)?|(first|given|full|cast) name|forename|(played|performed|worn) by|who is it|whose change',
    ],
    [70, 'name'],
    [65, 'cast|people'],
    [50, `(${CHARACTER}|part)( name)?`],
    [45, 'track|member|principal|company', NAMES],
  ],
  surname: [[100, `(${PERFORMER} )?(surname|(last|family) name)`]],
  fromLook: [
    [
      100,
      `${FROM} ${LOOK}|${LOOK} ${FROM}|${LOOK_VERB} (from|out of|out|off)( ${LOOK})?|(exit|leave|start|begin) (as|in|wearing)`,
    ],
    [95, `${FROM} ${CHARACTER}|${CHARACTER} ${FROM}`],
    [80, 'from|out of|(is |was |currently |now )?wearing|remove|removing|strip|was'],
    [70, 'off|out|before|old|current|outgoing', NAMES],
    [
      60,
      matchKeyword('(from|out of)', `to|into|${TIME}|${SCENE}|${PAGE}|${ENTRANCE}|exit|hired|borrowed|help`),
      NAMES,
    ],
  ],
  toLook: [
    [
      100,
      `${TO} ${LOOK}|${LOOK} ${TO}|${LOOK_VERB} (to|into|in to|in|on)( ${LOOK})?|(enter|re ?enter|return|back|end|finish) (as|wearing)|(end|finish|return|enter) in`,
    ],
    [95, `${TO} ${CHARACTER}|${CHARACTER} ${TO}`],
    [80, 'to|into|in to|become|add|will wear'],
    [70, 'on|in|new|incoming', NAMES],
    [60, matchKeyword('into', `from|${TIME}|${SCENE}`), NAMES],
  ],
  looks: [
    [
      90,
      `(${LOOK} |${CHANGE} )?(from (to|into)|out (of )?(into|in)|off on|old new)( ${LOOK})?|(look|costume|outfit) change`,
    ],
    [75, `${CHANGE}( description| detail)?|description|what( happen| change)?|detail`, ['lookPair']],
    [62, '(look|costume|outfit)( name| description| no)?|wear'],
    [50, 'wardrobe|attire|dressed as|what they wear', NAMES],
  ],
  station: [
    [
      100,
      `(${CHANGE} )?(station|booth)|(${CHANGE}|backstage|offstage) (${LOCATION}|where|at|point)|${LOCATION} of ${CHANGE}`,
    ],
    [80, 'where'],
    [75, matchKeyword(`(station|booth|where|${CHANGE} ${LOCATION})`)],
    [60, `${LOCATION}|stage side|side of stage|sl sr|sr sl`],
    [45, matchKeyword('location', `${SCENE}|set|story|${EXIT}|${ENTRANCE}|${LOOK}`)],
    [35, 'dressing room'],
    [25, matchKeyword('\\w+', `${EXIT}|${ENTRANCE}|set|strike|prop|mic`), LOCATIONS],
  ],
  exitArea: [
    [100, `${EXIT} ${SIDE}|side ${EXIT}`],
    [90, `${EXIT}( to| at)?|from`, LOCATIONS],
    [85, matchKeyword('(exit|leave)'), LOCATIONS],
  ],
  entranceArea: [
    [100, `${ENTRANCE} ${SIDE}|side ${ENTRANCE}`],
    [90, `${ENTRANCE}( from| at)?|to`, LOCATIONS],
    [85, matchKeyword('(entrance|enter|entry|return)'), LOCATIONS],
  ],
  dressers: [
    [100, 'dresser( team| name| no)?( \\d+| [a-d])?|dresser on duty|(dressed|assisted|helped) by'],
    [
      90,
      '(helper|help|assist|assistant|assistance|wardrobe (crew|staff|team))( \\d)?|crew (lead|second)|who (help|dresse)',
      NAMES,
    ],
    [
      85,
      matchKeyword(
        '(dresser|helper|helping|assisting|who (is )?dressing)',
        `no|how|${STEP}|duty|dutie|job|instruction|${LOCATION}|station|cue`,
      ),
      NAMES,
    ],
    [
      55,
      '(crew|team|staff|hand|volunteer|parent|runner)( member| \\d)?|wardrobe|assigned( to)?|responsible|with|by|who',
      [...NAMES, 'code'],
    ],
    [
      52,
      matchKeyword(
        '(crew|assistant|attendant|chaperone|stagehand|handler|aide|help|support|personnel|changed by|wardrobe (person|tech|track))',
        `no|${STEP}|duty|dutie|job|instruction|${LOCATION}|cue`,
      ),
      NAMES,
    ],
  ],
  isSelfChange: [[100, '(dresse )?self( change| dress| dressed)?|unassisted', FLAGS]],
  teamSize: [
    [
      100,
      '(team|crew) size|(no( of)?|how many) (dresser|crew|helper)|(dresser|crew|hand|helper) (count|needed|required)',
      ['integer', 'empty'],
    ],
  ],
  wait: [
    [100, '(turn )?wait', DURATIONS],
    [100, 'turn', ['duration', 'empty']],
  ],
  step: [
    [
      95,
      `(${CHANGE} |dresser )?${STEP}( description| name| list| detail| \\d+| (and |with )?${TIME})?`,
      [...NAMES, 'timedSteps', 'duration', 'location', 'code'],
    ],
    [
      70,
      'procedure|sequence|choreography|breakdown|what happen|to do|what to do|order of change',
      [...NAMES, 'timedSteps'],
    ],
    [66, '.*', ['timedSteps']],
  ],
  stepDuration: [
    [100, `${STEP}( \\d+)? ${TIME}|${TIME} (per|for|of|each) ${STEP}|${TIME} \\d+`, [...TIMES, 'text']],
  ],
  stepNumber: [
    [100, 'step (no|order)'],
    [90, 'step', ['integer']],
  ],
  stepOwner: [[100, `done by|(step )?(by|owner)|who doe it`]],
  isWithPrevious: [
    [
      100,
      '(with|same time as) (previous|prev|above)( step)?|simultaneous|(at the )?same time|(in )?parallel|together',
    ],
  ],
  isBackToBack: [[100, 'back to back', FLAGS]],
  isUnrehearsed: [[100, 'not rehearsed|unrehearsed', FLAGS]],
  notes: [
    [100, 'note|comment|remark'],
    [90, '.*\\b(note|comment)\\b.*'],
  ],
  excluded: [[100, 'cumulative sec|buffer sec']],
};
