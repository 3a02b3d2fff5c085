#!/bin/sh
# Runs its arguments beside gmediarender. Start it under `unshare --net --pid`.
set -eu
[ -z "$(ip -o address)" ] || { echo 'This needs a network namespace of its own.' >&2; exit 1; }

# libupnp will not use `lo`, so it gets a loopback address on a link that leads nowhere.
ip link set lo up
ip link add upnp type veth
ip address add 127.0.0.2/32 dev upnp
ip link set upnp up

gmediarender --interface-name upnp --friendly-name 'Bed & bath' \
  --gstout-audiopipe 'fakesink sync=true' --gstout-videosink fakesink >&2 &
"$@"
