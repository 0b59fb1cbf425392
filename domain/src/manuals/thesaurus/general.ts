export const GENERAL = `
# Actions
change, replace, renew
swap, swap out, put in new, put on new, switch out => replace
new => replace
adjust, adjustable
move, reposition, tweak => adjust
raise, lift, higher => raise, height
set up, setup, configure, program
customize, personalize, customizable features, programmable features, vehicle settings, personalization
turn off, switch off, deactivate, disable, shut off, disengage
turn off, switch off, disable => off
get rid, kill, silence, shut up, make stop, stop beeping => turn off, cancel, mute
turn on, switch on, activate, enable
engage => activate, select, shift
reset, reinitialize, initialize, recalibrate, relearn, reinitialization, zeroing
calibrate => reset, calibration
clear => reset, erase
erase, delete
wipe, forget, unpair => delete, remove
remove, take off, take out, detach
pull out, get out, pull off, dismount, uninstall, unhook => remove
install, fit, attach, mount
put on, put in, put back, strap in, reinstall, refit => install
hook up, plug in => connect, attach
unplug, unhook => disconnect
pop, unlatch => open, release
shut => close
check, inspect
test, measure => check
top up, top off, refill, replenish, add, topup
fill, fill up => add, refill
fix, mend => repair
clean, wash
wipe down, scrub, detail, rinse => clean
lube, lubricate, grease
tighten, torque
loosen, slacken, undo
fold, fold down, fold flat, collapse, lay flat, put down, drop down, lay down, flip down, tumble => fold, lower
stow, put away
use, work => operate
dim, dimmer, brighten, brighter, darker, bright => brightness, dimmer, illumination
louder, quieter, loud, turn up, turn down => volume
save, memorize => store, memorize, preset
see, show, view => display
locate, location
put up, pull up, unfold => raise, unfold, install, upright
prevent, avoid, protect
set => adjust, setting
hold => capacity, hold
lower => lower, height
closer, further, farther => adjust, reach, forward

# States and symptoms
broken, not working, stopped working, quit working, acting up, faulty, failed => malfunction, fault, failure, not operate, not work, inoperative, troubleshooting, not function, inefficient
malfunction, fault, failure, anomaly, defect
error, problem, trouble, issue => malfunction, troubleshooting
troubleshooting, trouble shooting, fault finding, problem solving
stuck, jammed, seized, blocked, obstructed
dead, died, dies, drained, run down => discharged, depleted, dead, flat, weak
flashing, blinking
flickering => flashing
beep, chime, buzzer, audible signal, acoustic signal, audible warning, warning tone, audible alert, acoustic warning, audio warning, sound signal, beeper, warning sound, audio alarm
ding, bong, buzz, chirp, dinging, ringing => beep
noise, sound
squeak, squeal, screech, grind, rattle, clunk, whine, hum, squeaky, clicking, ticking, creak, groan, noisy => noise, squeal
shake, wobble, shimmy, shudder, judder, vibrate => vibration, shimmy
smell, odor, odour
stink, musty, stinky, smelly => odor
leak, leakage
drip, puddle => leak, drip
frozen, iced, icy => freeze, ice, frost
hot => temperature, overheat, hot
auto, automatic
itself, on its own, themselves => automatic
max, maximum
min, minimum
limit => maximum
temp, temperature
info, information
spec, specs, specification, technical data, technical specifications, vehicle data, technical information
size, big => capacity, dimensions, size
capacity, quantity, volume
quart, qt
quart, gallon, liter => capacity
gallon, gal
weigh, heavy => weight
tall => height
wide => width
deep => depth
dimensions, measurements
length, width, height, wheelbase => dimensions
often, frequency => interval, schedule, every
fast => speed
kid, toddler, baby, infant, newborn => child, infant
dog, cat, pet, puppy => pet, animal
pregnant, pregnancy, expectant
back => rear
power, electric
icon, symbol
winter, cold weather, freezing weather, low temperatures
rain, raining, wet weather => rain, wet
night, dark, darkness
highway, motorway, freeway, interstate
hill, slope, incline, gradient
steep, uphill, mountain => hill, grade, steep
dealer, dealership, workshop, repairer, service center, service outlet, service network, retailer
mechanic, shop => dealer
stiff, hard => effort, stiff, hard
soaked, wet => wet, water
snow, ice => snow, ice, slippery
dusty, dirt road, gravel => dusty, unpaved, rough road
sensitivity, sensitive

# Places, times and people
inside => interior, cabin, internal
outside => exterior, external
every day, each day, once day => daily
every week, each week, once week => weekly
every month, each month, once month => monthly
every year, each year, once year => yearly, annually
percent => percentage, level
room => space
wife, husband, spouse, partner, second driver, another driver, two drivers => driver profile, memory seat
teen, teenager, young driver => teen, parental controls, speed limit mode, restricted key

# Papers
vin, vehicle identification number, chassis number, frame number, vehicle identification, chassis marking, chassis no
serial number => vin, identification number, serial number, identification plate
engine number, engine serial number, engine code, engine marking, engine no
door sticker, door jamb sticker, placard, certification label, manufacturer plate, data plate, type plate, identification plate, vin plate, summary plate
sticker, decal => label, placard
paint code, color code => paint code, paint number, identification plate, data sticker, paint identification, paint color
warranty, guarantee
recall => safety defects, recall, campaign
complaint, complain, lemon => customer assistance, arbitration, safety defects, lemon law
customer service, customer assistance, customer care, customer relations, contacting us, consumer assistance, customer center
service history, service record, maintenance record, service book, maintenance log, logbook
repair manual, service manual, workshop manual, shop manual
black box, event data recorder, edr, data recording, crash data
privacy, tracking, spying, personal data => privacy, data recording, personal data, personal information
sell, selling, new owner => ownership, personal data, factory reset
scrap, recycle, dispose, disposal, throw away
aftermarket, mods, modify, modification, retrofit => modification, accessories, aftermarket
abroad, foreign country, overseas, another country
void warranty, not covered => warranty not apply, warranty void, invalidate warranty, not covered
warranty cover, long warranty, warranty last => warranty period, warranty terms, warranty coverage
helpline, hotline, phone number, contact number, toll free => customer service, toll free
`;
