export const RECREATION = `
# Motorcycles and scooters
motorcycle, motorbike
ride => drive
kickstand, side stand, sidestand, kick stand, jiffy stand, prop stand
center stand, main stand, centerstand
kill switch, engine stop switch, engine cut off switch, run switch, engine kill, emergency stop switch, engine shut off switch
kick start, kickstart, kick starter, kick lever
electric start, self start, starter button, e start
choke, enrichener, bi starter, cold start lever
petcock, fuel tap, fuel cock, fuel valve
carb, carburetor
chain slack, chain tension, chain free play, chain play, chain adjustment, chain sag, chain deflection
chain loose, tighten chain, chain tight => chain slack
oil chain, chain lube, chain lubricant, chain wax, lubricate chain
chain => drive chain
sprocket, cog, chainwheel
free play, freeplay, slack, lever play
clutch adjustment, clutch free play, clutch freeplay, clutch lever freeplay, clutch cable
twist grip, throttle grip
handlebar, handle bar, bars
handlebar lock, fork lock, handle lock, lock handlebar => steering lock
footpeg, foot peg, footrest, foot rest, peg, floorboard
pillion, passenger, two up
saddle, seat
saddlebag, pannier, side case, top case, top box
helmet lock, helmet holder, helmet hook
riding gear, protective apparel, protective clothing, protective gear, riding apparel
fairing, cowl, cowling
side panel, side cover
fender, mudguard
fork, front suspension, front fork
preload, spring preload, rear suspension, rear shock
stiffer, softer, ride too hard, bouncy => preload, damping, suspension
damping, rebound, compression damping
quickshifter, quick shifter, shift assist
shift pattern, gear pattern, find neutral => gear shifting, neutral
gear indicator, gear position
heated grips, grip heater, grip warmer
pass switch, passing light, day flash, headlight flasher, flash to pass
dip switch, dimmer switch, beam switch
dropped bike, tipped over, fell over, tip over, banking sensor, lean angle sensor, falls over
wheelie control, lift control
pre ride, before riding, pre operation, pre operational, daily checks, before ride, pre trip
road trip, long trip, touring, long journey, long ride
sight glass, inspection window, oil window, level window
inner tube, tube
gear to wear, wear riding, clothes => riding gear

# Boats
boat, vessel, watercraft, craft
jet ski, jetski, pwc, personal watercraft, waverunner
outboard, outboard motor, outboard engine
sterndrive, stern drive, outdrive, inboard outboard
prop, propeller
lower unit, gearcase, gear case, gear housing
lower unit oil, gear lube, gearcase lubricant, gearcase oil, gear oil
pee hole, pee stream, not peeing, water stream, pilot hole, water pump indicator, cooling water pilot, tell tale stream
impeller, water pump, raw water pump, seawater pump
muffs, ear muffs, flush engine, flushing attachment, flushing cooling system, flush motor, flushing device
salt water, saltwater, seawater, sea water
anode, zinc, sacrificial anode
kill cord, lanyard, safety lanyard, engine shut off cord, stop switch lanyard, man overboard switch
power trim, trim tilt, power tilt, trim angle
trim tab, trim plane
porpoising, bow bouncing, not plane, get on plane => trim angle, planing, porpoising
primer bulb, priming bulb, primer pump, squeeze bulb
premix, oil mix, fuel oil ratio, mixing ratio, two stroke oil, 2 stroke oil
bilge pump, bailer
water in boat, taking on water => bilge pump, flooding, swamping, drain plug
bung, transom plug, garboard plug, hull plug => drain plug
bilge blower, engine blower, engine compartment blower
seacock, sea cock, thru hull, through hull
life jacket, lifejacket, pfd, life vest, personal flotation device, buoyancy aid
flare, distress signal
nav lights, navigation lights, running lights, anchor light
dock, moor, tie up, berth
anchor, ground tackle, windlass
bumpers, boat fender
launch, boat ramp, slipway
trailering, transporting boat
ran aground, run aground, grounding, hit bottom, hit rock, underwater object, underwater hazard
capsize, overturn, flip over, swamp
bottom paint, antifouling, anti fouling
barnacles, marine growth, algae, fouling
gelcoat, gel coat, fiberglass, fibreglass
bimini, canvas, canopy
livewell, live well, baitwell, bait tank
fish finder, fishfinder, depth finder, depth sounder, sonar, transducer
vhf, marine radio
hin, hull number, hull identification number
many people, many passengers, capacity plate, persons capacity, seating capacity, occupant capacity
skier, water skiing, wakeboard, tubing, tow sports, watersports
helm, steering station, tiller
battery switch, battery disconnect, battery isolator, master switch, battery cutoff, perko

# Motorhomes and trailers
rv, motorhome, motor home, recreational vehicle, campervan, coach
winterize, winterization, winter storage, freeze protection, cold weather storage
dewinterize, de winterize, summerize, recommission, spring start up, removal from storage, after storage
fogging oil, storage seal, fog engine
fuel stabilizer, stabil, fuel conditioner
slide out, slideout, slide room, room extension, pop out
slide stuck, slide not retract, slide not go in => manual override, slide out, manual retraction
awning, sun canopy
leveling jacks, levelers, leveling system, auto level, stabilizer jacks, corner steadies, stabilizers
tongue jack, landing gear, jockey wheel, landing legs
fifth wheel, 5th wheel, kingpin, king pin, gooseneck
weight distribution, weight distributing, equalizer hitch, load equalizing
breakaway, break away, breakaway switch, breakaway cable
shore power, shoreline, power cord, mains hook up, electric hookup, 30 amp, 50 amp, campground power
house battery, leisure battery, coach battery, auxiliary battery, deep cycle, habitation battery
converter, power converter, converter charger
genset, genny, onan => generator
breaker, circuit breaker, trip switch, mcb
gfci, gfi, ground fault, rcd
outlets not working, no electricity => gfci, circuit breaker
solar, solar panel, charge controller
propane, lp gas, lpg, lp, gas bottle, gas cylinder, butane
smell propane, smell gas, rotten egg => gas leak, propane leak, leak detector, odor
smoke alarm, smoke detector
co detector, co alarm, carbon monoxide detector, carbon monoxide alarm
fresh water, potable water, drinking water, freshwater
city water, water hookup, mains water, water inlet
sanitize, disinfect, sterilize, bleach, chlorinate
black tank, black water, sewage tank, waste tank, holding tank, toilet cassette
gray tank, gray water, waste water, wastewater
dump, dump tanks, empty tanks, sewer hose, dump station => dump, draining holding tank, emptying, sewer
toilet, commode, marine head, loo
water heater, hot water, boiler
bypass valve, bypass kit, water heater bypass
low point drain, drain valve, drain cock
furnace, space heater, cabin heater
fridge, refrigerator, freezer, icebox
stove, cooktop, hob, range top, burner
tv, television
roof vent, roof fan, rooflight, skylight
roof leak, reseal, caulk, sealant
mold, mould, mildew, damp, condensation
dinette, table bed, sofa bed, bunk
emergency exit, egress window, escape window, escape hatch
wheel bearing, hub bearing, repack bearings
boondocking, dry camping, off grid, wild camping
`;
