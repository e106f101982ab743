<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4C6DE8</color>
    <color name="background">#1A1A2E</color>
    <color name="lamp">#FFC107</color>
</resources>
