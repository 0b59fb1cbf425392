export const BODY = `
# Keys, locks and alarm
key fob, fob, keyfob, remote control, remote key, electronic key, smart key, intelligent key, transmitter, proximity key, vehicle key, key with remote control, flip key, key card
clicker, remote, car key => key fob, key
fob => key
fob battery, key battery, remote battery, key fob battery, remote control battery, transmitter battery, electronic key battery
coin cell, button cell, coin battery, button battery => key battery, coin battery
fob dead, key fob dead, key dead, fob not working, key not working, remote not working, key not detected, no key detected, key not recognized, key battery dead, fob battery dead, key battery flat => key not operate, key fob not detected, key battery depleted, key battery discharged, dead key fob, key fob battery low, no key detected, key not recognized, backup starting, back up starting, backup slot, emergency start, emergency operation, key battery flat, key battery drained, key battery low
emergency key, mechanical key, key blade, integral key, backup key, built in key, metal insert, key insert, auxiliary key
hidden key, metal key, physical key, manual key, key inside fob => emergency key
spare key, extra key, replacement key, additional key, duplicate key, second key, new key, key duplication
lost key, lose key, copy key, another key => replacement key, lose key
program key, pair key, sync key, register key => programming key, synchronize remote, reinitialize remote, programming remote
keyless entry, passive entry, smart key system, keyless access, comfort access, intelligent access, smart entry, keyless enter, hands free access, kessy, keyless go, passive keyless, request switch, proximity unlocking
keypad, door code, entry code => keypad, entry code
remote start, remote starter, remote engine start, auto start from key
warm up remotely, start from inside house, start from key fob, start from phone => remote start
locked out, keys locked inside, locked keys in => lockout, locked out, unlock, emergency key, locking key in
central locking, power door locks, power locks, central lock
auto lock, automatic door locks, automatic locking, autolock, speed locking, drive away locking, automatic door locking, speed sensing door lock, auto door lock, lock on movement
doors lock by themselves, locks itself, doors lock while driving, doors locking drive, doors lock moving, doors lock automatically => auto lock, relock
auto unlock, autounlock, automatic unlock, automatic door unlocking
unlock all doors, unlock only driver door => selective unlocking, two stage unlock, first press, unlock all doors
child lock, child safety lock, child protection door lock, child protector lock, childproof lock, child proof lock, rear door lock out
child opening door, rear door not open inside => child lock
deadlock, double lock, safelock, safe lock, superlock, dead lock
alarm, security system, anti theft, antitheft, theft deterrent, security alarm, burglar alarm
alarm going off, alarm goes off, false alarm, stop alarm, turn off alarm, silence alarm => alarm triggered, disarm, deactivating alarm, stopping alarm
stolen, steal, thief, burglar => theft
immobilizer, sentry key, passive anti theft, engine immobilizer, engine lock system, transponder key
motion sensor, interior monitoring, interior surveillance, volumetric protection, intrusion sensor, passenger compartment monitoring, volume sensing, volumetric, ultrasonic interior
tilt sensor, tow away protection, inclination sensor, anti tow, anti lift
panic button, panic alarm, panic mode
find my car, locate car => vehicle locator, locating vehicle, car finder, panic alarm
honk when locking, beep when locking, horn when locking => sound horn with lock, operation signal, lock confirmation, audible feedback
valet, valet mode, valet key, valet parking
unlock without key, key in pocket, touch handle, without taking key out => keyless entry
dog alarm, pet alarm, dog in car alarm, someone inside alarm => motion sensor
walk away lock, walk away locking, locking on departure
digital key, phone key, mobile key

# Doors, hood and trunk
hood, engine compartment lid, engine lid, engine cover
open hood, hood release, hood latch, hood lever, release hood
under hood, engine bay, engine compartment, underhood, engine room
trunk, boot, luggage compartment, cargo area, load area, load compartment, loadspace, cargo space, luggage area
tailgate, liftgate, back door, rear hatch, hatch, trunk lid, boot lid, rear lid, swing gate, swinggate, rear gate
trunk, boot => tailgate
frunk, front trunk, front luggage compartment
kick to open, foot sensor, wave foot, hands free tailgate, hands free liftgate, kick sensor, foot gesture, kicking motion, open with foot, tailgate foot, hands free opening, smart tailgate, gesture tailgate
tailgate height, tailgate hits garage, tailgate opens too high, tailgate hits, tailgate ceiling, tailgate too high => opening height, open position, opening angle
trapped in trunk, trunk escape, open trunk from inside, someone locked trunk, child locked trunk => emergency release, internal trunk release, emergency opening, opening from inside
internal trunk release, inside trunk release, interior trunk release, emergency trunk release
cargo cover, luggage cover, parcel shelf, load cover, load space cover, luggage compartment cover, rear shelf, privacy cover, parcel tray, parcel rack, retractable cover, cargo shade, luggage screen
bed cover, tonneau, tonneau cover
truck bed, pickup box, cargo box, load bed, pickup bed
tie down, lashing eye, cargo hook, anchor point, fastening ring, stowing ring, lashing ring, cleat, luggage hook, load anchoring, anchoring load
strap down, secure load, secure cargo => tie down, securing load, stowing luggage
grocery hook, bag hook, shopping bag hook, grocery bag
cargo net, luggage net, storage net, partition net
roof rack, roof rails, roof bars, cross bars, crossbars, roof carrier, luggage carrier, roof transport system, roof load, luggage rack, ski carrier
roof box, kayak, ski rack, on roof, rooftop => roof rack
bike rack, bicycle carrier, bicycle rack, cycle carrier
running board, side step, power step, step bar
door ajar, door open warning, door not closed
door frozen, lock frozen => frozen lock, door seals, de icer
open windows with key, close windows with key, windows with remote => global opening, comfort opening, convenience opening, remote window, door lock linked window
sliding door, side sliding door
soft close, power closing, door closer
power tailgate, powered tailgate, motorized tailgate, electric tailgate, power liftgate, power back door
more trunk space, bigger trunk, more cargo room, make room, long items, long things, long stuff => extending luggage compartment, expanding luggage compartment, extending boot, folding rear seat, ski hatch

# Windows, roof and mirrors
power window, electric window, window winder, window lifter, window regulator
roll down, roll up, wind down, wind up => open, close, power window
one touch, auto up, auto down, express up, express down, automatic closing
window reset, window not go up, window goes back down, window not close, auto up not working, auto up stopped working, one touch not working, one touch stopped working => reset auto up, window initialize, reinitializing windows, bounce back, jam protection, one touch
pinch protection, anti pinch, jam protection, bounce back, auto reverse, roll back function, anti trap
window lock, window lockout, window lock switch, window safety switch, window inhibit, window isolator, rear window disabling, window disable
child opening window, disable rear windows, lock rear windows, lock back windows, stop child window => window lock
sunroof, moonroof, moon roof, sun roof, sliding roof, panoramic roof, glass roof, tilt roof, slide tilt roof
sunshade, sun shade, sunblind, sun blind, roller blind, roll up blind
sun visor, visor, sunvisor
vanity mirror, makeup mirror, make up mirror, courtesy mirror
convertible top, soft top, folding top, cabriolet top, fabric roof
wind deflector, wind blocker, windstop, wind stop
wind noise, buffeting, helicopter noise => wind buffeting, wind noise
hardtop, hard top, roof panel
roof off, top off roof, top down, remove roof => hardtop, convertible top
side mirror, wing mirror, door mirror, outside mirror, exterior mirror, outside rear view mirror, side view mirror, orvm, outer rear view mirror, outer mirror, external mirror
rearview mirror, rear view mirror, inside mirror, interior mirror, irvm, inner rear view mirror, internal mirror, inner mirror
auto dimming, automatic dimming, anti glare, anti dazzle, electrochromic, electrochrome, day night, electrochromatic, antiglare, self dimming
glare, dazzle, blinding
mirror tilts reverse, mirror dips, mirror points down => tilt mirror in reverse, reverse tilt, linked mirror, mirror reversing, parking aid mirror
heated mirror, mirror heating, mirror defogger, mirror defrost, mirror heater
headlights behind, mirror glare, mirror too bright, dim mirror => auto dimming
sunroof leak, water through sunroof => sunroof drain, sunroof seal
tint, window film, sun film

# Wipers
wiper, windshield wiper
wiper blade, wiper insert, wiper rubber, wiper refill, wiper brush
replace wiper => wiper blade
streak, smear, chatter => streak, smear, wiper blade
rain sensing, rain sensor, automatic wipers, autowipers, automatic wiping, auto wipers
intermittent, wiper delay, interval wipe
service position, maintenance position, wiper service
lift wipers => service position, wiper arm, raising wiper blades
washer fluid, screenwash, screen wash, windshield washer fluid, washer reservoir, wiper fluid, windshield fluid, washer water, washer liquid, washer tank, washer bottle, screen washer fluid
squirt, spray, squirter, sprayer => washer, spray, nozzle
washer jet, washer nozzle
rear wiper, rear window wiper
wipers too fast, wipers too slow, wiper speed => wiper speed, intermittent, wiper stalk
wiper stalk, wiper switch, wiper lever, wiper control, wiper operation
turn on wipers, use wipers => wiper stalk

# Lights
headlight, head light, front light
high beam, main beam, full beam, upper beam, driving beam
brights => high beam
low beam, dipped beam, dipped headlight, dip beam
automatic high beam, auto high beam, high beam assist, main beam assist, automatic dipping, light assist, intellibeam, automatic main beam, smart high beam, adaptive high beam
automatic headlights, autolamps, auto lights, automatic illumination, automatic lighting, dusk sensor, automatic driving light, auto headlights, light sensor, twilight sensor
daytime running lights, drl, daytime lights, daytime driving lights, day running lights
parking light, side light, sidelight, position light, marker light
fog light, foglight, foglamp
turn signal, direction indicator, turn indicator, indicator stalk, trafficator, side indicator, turn light, side repeater
blinker, indicator, signal light => turn signal
signal flashing fast, blinker fast, hyperflash => flashes rapidly, flashes faster, fast flash, turn signal
hazard lights, hazard warning, emergency flashers, hazard flashers, four way flashers
hazards, flashers => hazard lights
brake light, stop light, brakelight, stoplight, stoplamp
taillight, tail light, rear light
reverse light, reversing light, backup light, back up light
license plate, number plate, registration plate
dome light, interior light, courtesy light, ceiling light, cabin light, roof light, overhead light, room light
map light, reading light, personal light
ambient light, mood lighting, ambient lighting, footwell light
puddle light, approach light, welcome lighting, illuminated entry, entry lighting
follow me home, headlight delay, guide me home, coming home, headlight off delay, exit delay, headlight escort, headlight timer
headlights stay on => headlight delay, automatic light off
headlight aim, headlight leveling, beam height, headlight adjustment, headlight range, headlight alignment, beam adjustment, light beam direction, headlight corrector
headlights too high, headlights too low => headlight aim
drive on other side, driving abroad, headlights abroad, beam deflector => driving abroad, travelling abroad, left hand traffic, right hand traffic
three flashes, triple flash, lane change signal, comfort turn signal, convenience turn signal, one touch signal, lane change function
cornering light, adaptive headlights, bending light, dynamic light
bulb, light bulb, globe
burned out, burnt out, headlight out, light blown => bulb, replace bulb
replace headlight, replace taillight, replace light => bulb
water in headlight, headlight fogged, foggy headlight, moisture in headlight => condensation, moisture, fog lens
bed light, cargo light, trunk light, luggage compartment light
honk, hooter => horn
lights come on by themselves, lights on when dark => automatic headlights
bulb type, bulb size, bulb specification, bulb wattage, bulb chart, bulb number
exterior lights, external lights, outside lights, exterior lighting
headlight switch, light switch, lighting control, light stalk, combination switch, combi switch
turn on headlights, turn on lights => headlight switch, low beam
`;
