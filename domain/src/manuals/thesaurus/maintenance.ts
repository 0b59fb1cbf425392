export const MAINTENANCE = `
# Schedule
maintenance, service, servicing, upkeep
maintenance schedule, service schedule, service interval, scheduled maintenance, scheduled servicing, maintenance plan, periodic maintenance, periodical maintenance, maintenance chart, maintenance interval, servicing plan, service plan, maintenance program
tune up, next service, first service, due for service, often service => maintenance schedule
severe service, severe duty, severe conditions, special operating conditions, arduous conditions, heavy duty use, demanding use, severe usage, heavy use, harsh conditions
diy, yourself service, owner maintenance, owner checks, periodic checks, routine checks, regular checks

# Oil and fluids
engine oil, motor oil
oil type, oil grade, oil viscosity, oil weight, oil specification, recommended oil, oil selection, oil quality, approved oil, oil recommendation, recommended lubricants, lubricant specifications, fluids lubricants
kind oil, oil use, oil take, oil need, synthetic, synthetic oil => oil type, viscosity, synthetic
oil capacity, oil quantity, oil with filter, oil filling, oil fill capacity
much oil, quarts oil, liters oil, oil hold => oil capacity, fluid capacities, oil sump, engine sump, sump filter
oil level, check oil, dipstick, dip stick, oil gauge, oil measurement
oil change, change oil, drain oil
burning oil, using oil, losing oil, uses oil, eats oil => oil consumption
overfill, too much oil, overfilled
drain plug, drain bolt, sump plug, drain screw
oil pan, sump
coolant, antifreeze, anti freeze, radiator fluid, cooling fluid, radiator water, cooling system fluid, cooling liquid
coolant => cooling system
coolant reservoir, expansion tank, overflow tank, coolant tank, coolant bottle, recovery bottle, header tank, reserve tank
radiator cap, pressure cap, coolant cap
flush => drain
brake fluid, brake oil, brake clutch fluid
transmission fluid, atf, gearbox oil, transmission oil, gear oil, transaxle fluid
differential fluid, axle fluid, axle oil, differential oil, axle lubricant, final drive oil
power steering fluid, steering fluid
fluid, lubricant, liquid
fluid capacities, filling capacities, refill capacities, refilling quantities, lubricants capacities
clutch fluid, clutch oil => clutch fluid, brake fluid
water under car, water dripping, puddle of water, leaking water, puddle under => condensation, condensate, condensed water, water drip

# Under the hood
air filter, air cleaner, engine air filter, intake filter
fuel filter, water separator, diesel filter, fuel strainer
water in fuel, drain water => water separator, water in fuel, water in diesel
bleed, prime, purge
spark plug, sparkplug, sparking plug
plugs => spark plug
plug gap, electrode gap, spark plug gap
drive belt, serpentine belt, accessory belt, fan belt, v belt, auxiliary belt
timing belt, cam belt, cambelt, toothed belt
valve clearance, tappet, valve lash, valve adjustment
turbo, turbocharger
muffler, exhaust, tailpipe, tail pipe
alternator, generator, charging system
horsepower, hp, bhp, power output, maximum power, engine output, max power, engine power, rated power
engine size, displacement, cubic capacity, engine capacity, cc
top speed, maximum speed, max speed
0 60, acceleration, 0 100, 0 62
turning circle, turning radius, turning diameter
car battery, vehicle battery, 12v battery, 12 volt battery, 12 v battery, starter battery, accessory battery, lead acid battery
trickle charger, battery tender, battery maintainer, battery charger, charge battery, recharge battery
battery keeps dying, battery drain, parasitic drain => battery saver, battery discharge, load shedding, economy mode
battery water, electrolyte, battery acid, distilled water
fuse box, fuse panel, fuse block, fusebox, power distribution center, fuse compartment, fuse holder, fuse carrier, junction box, fuse control unit
blown fuse, replace fuse, check fuse, fuse blown, bad fuse
fuse diagram, fuse chart, fuse layout, fuse list, fuse assignment, fuse table, fuse specification, fuse allocation, fuse map
amp, ampere, amperage
watt, wattage
volt, voltage
fast go, fastest => top speed
trunk size, trunk space, cargo volume, luggage capacity, boot capacity, luggage compartment volume, luggage compartment capacity
big trunk, much luggage, fit in trunk => trunk size
long car, length car => overall length, dimensions
wide car, width car => overall width, dimensions
tall car, height car => overall height, dimensions
much weigh, car weigh, bike weigh, heavy car => curb weight, weights
battery last, battery life, extending battery life, battery care, battery maintenance
wash engine, clean engine, engine cleaning, washing engine compartment, cleaning engine compartment
radiator fan, cooling fan, engine fan
fan keeps running, fan stays on => cooling fan

# Tires, wheels and brakes
tire pressure, inflation pressure, air pressure, tire inflation, cold pressure
psi, air in tires, much air, pump up, inflate, air up => tire pressure, psi, inflate
air down, deflate, lower tire pressure => reduce tire pressure, deflate
tire rotation, rotate tires, rotating wheels, swap tires, interchanging wheels, wheel rotation, switching tires, swapping wheels, tire swapping
tread depth, tread wear, treadwear indicator, wear bar, tire wear, worn tire, tires worn out
bald, new tires, tires last, old tires, need new tires, replace tires => tread depth, replacement tires, tire life, tire age
tire age, date code, tire identification number, dot code, manufacture date
tire size, tire dimensions, size designation, tire sizing, rims tires, tire specification
sidewall, tire markings, numbers on tire, tire symbols, tire inscription
snow chains, tire chains, traction devices, snow cables, snow socks, tire cables, anti skid chains
chains => snow chains
snow tires, winter tires, studded tires, winter wheels
run flat, runflat, self supporting tire
rim, wheel
alloy wheel, aluminum wheel, alloys, mag wheel, light alloy
alignment, wheel alignment, wheel geometry, toe in
pulls to one side, pulls left, pulls right, wanders, drifts => alignment, pull to one side
brake pad, brake lining, brake shoe
rotor, brake disc, brake rotor
brakes squeal, brake noise, squeaky brakes, brakes grind => brake pad wear, brake wear, brake noise, brake squeal, squeal, brake pad
shock absorber, shocks, damper, strut
uneven wear, irregular wear, abnormal wear, wearing unevenly
soft brake pedal, spongy, mushy, pedal sinks => pedal travel, spongy, brake fluid
wet brakes, dry brakes
pothole, hit curb, curb rash => pothole, curb, impact, wheel damage

ceramic brakes, carbon ceramic, ceramic composite
valve cap, valve stem, tire valve
wheel spacer, spacer
balance wheels, wheel balancing, tire balance
speed rating, speed symbol, speed index, speed code
load rating, load index

# Cleaning and storage
clean screen, clean touchscreen, fingerprints => clean display, clean screen, soft cloth
car wash, carwash, automatic wash, washing vehicle, wash car, cleaning exterior, exterior care, wash truck, wash bike, washing tunnel, roller wash, car care, washing bodywork, appearance care
pressure washer, power washer, jet wash, high pressure wash, high pressure cleaner, high pressure water, steam cleaner
wax, polish
scratch, paint chip, stone chip, touch up, paint damage, scuff
paint, paintwork, finish paint, bodywork
matte, matt
bird poop, bird poo, bird droppings, bird lime
bug, insect
sap, resin
rust, corrosion, anticorrosion, rustproofing
undercarriage, underbody, underside, undercoating
upholstery, seat fabric, seat cover, cloth seat, fabric, fabric parts, textile
stain, spill, spot
clean seats, clean inside, clean interior, interior care => clean interior, upholstery, leather, interior care
suede, alcantara, microfiber
long term storage, vehicle storage, storing vehicle, lay up, laying up, storing car, storage precautions, extended storage, off season, storing motorcycle, storing bike, prolonged storage, vehicle inactivity, car inactivity, prolonged inactivity, long inactivity, non use maintenance, long term parking, taking off road
store for winter, sitting for months, not driving for a while, parked long time, leave for months, not used for long, park for months, sit for long, store for months, not riding for winter, not driving for months, sit for weeks, sit for months, going on vacation, going on holiday, put away for winter, away for months, unused for months => long term storage, extended period, long period
stop rust, prevent rust, road salt => corrosion protection, underbody protection, corrosion, atmospheric agents
tar, tree sap, bird poop => tar, resin, bird droppings, paint
clean dashboard, clean trim, clean plastic => plastic parts, clean instrument panel, clean interior
`;
