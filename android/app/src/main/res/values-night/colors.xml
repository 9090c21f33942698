<resources>
    <color name="background">#0E1119</color>
    <color name="accent">#7DB7FF</color>
</resources>
