<resources>
    <color name="brand">#A0152D</color>
    <color name="brand_dark">#80011A</color>
</resources>
